export * from './catalogApi';
export * from './catalogHooks';

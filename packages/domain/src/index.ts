export * from './dates';
export * from './diet';
export * from './foods';

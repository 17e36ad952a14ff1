export * from './coaching';
export * from './dates';
export * from './diet';
export * from './foods';
export * from './profile';
export * from './units';

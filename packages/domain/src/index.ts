export * from './coaching';
export * from './dates';
export * from './diary';
export * from './diet';
export * from './foods';
export * from './profile';
export * from './records';
export * from './units';

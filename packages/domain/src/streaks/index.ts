export * from './badges';
export * from './streaks';

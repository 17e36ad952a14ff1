export * from './dailyTotal';
export * from './foodEntry';
export * from './targetPeriod';
export * from './waterEntry';
export * from './weightEntry';

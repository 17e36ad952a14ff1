export * from './estimateExpenditure';
export * from './checkIn';

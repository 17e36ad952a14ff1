export * from './estimateExpenditure';
export * from './checkIn';
export { type FilterDay, filterEnergyBalance } from './filterEnergyBalance';

export { BarChart } from './BarChart';
export { WeightChart } from './WeightChart';

export * from './parseMealText';
export * from './parseQuickAdd';
export type { TypedMeasure } from './readMeasure';
export { resolveAmount } from './resolveAmount';

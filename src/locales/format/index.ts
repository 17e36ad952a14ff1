export * from './dates';
export * from './numbers';
export * from './portionLabels';
export * from './quantities';

export * from './copyEntries';
export * from './customFood';
export * from './defaultSlot';
export * from './foodServing';
export * from './mealProgress';
export * from './quickAdd';
export * from './usualFoods';

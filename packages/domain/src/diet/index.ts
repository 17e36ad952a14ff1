export * from './cuisines';
export * from './mealSlots';
export * from './restrictions';

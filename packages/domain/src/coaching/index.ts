export * from './assignedMealPlan';
export * from './attention';
export * from './chat';
export * from './client';
export * from './coach';
export * from './coachPlan';
export * from './directory';
export * from './subscription';

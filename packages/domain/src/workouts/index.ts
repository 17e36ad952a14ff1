export * from './workouts';

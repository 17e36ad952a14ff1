export * from './chooseHabit';
export * from './habitReasons';
export * from './habitTemplates';

export * from './concurrentEdits';

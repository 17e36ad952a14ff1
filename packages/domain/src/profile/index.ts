export * from './eligibility';
export * from './profile';
export * from './targets';

export * from './eligibility';
export * from './profile';
export * from './profileSections';
export * from './targets';

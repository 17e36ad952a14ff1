export * from './eligibility';
export * from './mergeProfiles';
export * from './profile';
export * from './profileSections';
export * from './targets';

export * from './useMemberFoods';

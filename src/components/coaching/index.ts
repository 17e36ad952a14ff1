export { CoachAvatar } from './CoachAvatar';
export { CoachBackground } from './CoachBackground';
export { FoodTags } from './FoodTags';
export * from './formatCoaching';
export { useStorePrices } from './useStorePrices';

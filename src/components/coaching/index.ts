export { CoachAvatar } from './CoachAvatar';
export { CoachBackground } from './CoachBackground';
export { CoachingFailureBanner } from './CoachingFailureBanner';
export { FoodTags } from './FoodTags';
export * from './formatCoaching';
export { useFailureToast } from './useFailureToast';
export { useStorePrices } from './useStorePrices';

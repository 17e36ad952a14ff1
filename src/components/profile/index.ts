export { AboutFields } from './AboutFields';
export { BodyFields } from './BodyFields';
export { FoodFields } from './FoodFields';
export { GoalFields } from './GoalFields';
export { TargetSummary } from './TargetSummary';
export { useKeepWeightOffer } from './useKeepWeightOffer';
export { type ProfileFieldsProps, useProfileForm } from './useProfileForm';

export { ReasonPicker } from './ReasonPicker';
export { formatSafetyFailure, SafetyFailureBanner } from './SafetyFailureBanner';
export { SafetyMenu } from './SafetyMenu';
export { useBlockActions } from './useBlockActions';
export { useVerifiedEmailCheck } from './useVerifiedEmailCheck';

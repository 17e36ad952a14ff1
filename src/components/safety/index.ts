export { ReasonPicker } from './ReasonPicker';
export { SafetyMenu } from './SafetyMenu';
export { SuspensionBanner } from './SuspensionBanner';
export { useBlockActions } from './useBlockActions';
export { useIsSuspended } from './useIsSuspended';
export { useVerifiedEmailCheck } from './useVerifiedEmailCheck';

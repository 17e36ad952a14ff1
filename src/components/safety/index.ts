export { ReasonPicker } from './ReasonPicker';
export { SafetyMenu } from './SafetyMenu';
export { useBlockActions } from './useBlockActions';
export { useVerifiedEmailCheck } from './useVerifiedEmailCheck';

export { AuthFailureBanner } from './AuthFailureBanner';
export { CodeField } from './CodeField';
export { EmailField } from './EmailField';
export { PasswordField } from './PasswordField';
export { ResendCodeButton } from './ResendCodeButton';
export { type AuthRequest, useAuthRequest } from './useAuthRequest';
export { useRequestCode } from './useRequestCode';

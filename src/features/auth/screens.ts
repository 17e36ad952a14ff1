import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ConfirmIdentityScreen } from './screens/ConfirmIdentityScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { PasswordSignInScreen } from './screens/PasswordSignInScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const signedOutScreens = {
  Welcome: WelcomeScreen,
  SignInCode: SignInCodeScreen,
  PasswordSignIn: PasswordSignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  NewPassword: NewPasswordScreen,
};

export const signedInAuthScreens = {
  ChangePassword: ChangePasswordScreen,
  ConfirmIdentity: ConfirmIdentityScreen,
  VerifyEmail: VerifyEmailScreen,
};

import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: { email?: string } | undefined;
  }
}

export const authRoutes: StackRoute[] = [
  { name: 'SignIn', path: 'sign-in', getScreen: () => SignInScreen },
  { name: 'SignUp', path: 'sign-up', getScreen: () => SignUpScreen },
  { name: 'ResetPassword', path: 'reset', getScreen: () => ResetPasswordScreen },
];

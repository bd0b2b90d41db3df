import type { NavigationProp } from '@react-navigation/native';

export type SignedOutNavigation = NavigationProp<{
  SignIn: undefined;
  CodeSignIn: undefined;
  AcceptInvite: { code?: string } | undefined;
  SignUp: undefined;
}>;

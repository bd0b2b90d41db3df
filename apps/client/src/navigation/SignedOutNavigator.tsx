import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AcceptInviteScreen } from '../features/accounts/AcceptInviteScreen';
import { CodeSignInScreen } from '../features/accounts/CodeSignInScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { createLinking } from './linking';
import { useStackAppearance } from './useStackAppearance';

const Stack = createNativeStackNavigator();

// The alias keeps any other link in the address bar, so that it opens after the sign-in.
const linking = createLinking('SignIn', {
  SignIn: { path: '', alias: ['*'] },
  CodeSignIn: 'sign-in-code',
  AcceptInvite: 'invite',
  SignUp: 'sign-up',
});

export function SignedOutNavigator(): ReactElement {
  const { theme, screenOptions } = useStackAppearance();
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
        <Stack.Screen name="AcceptInvite">{({ route }) => <AcceptInviteScreen {...route.params} />}</Stack.Screen>
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { createLinking } from './linking';
import { useStackAppearance } from './useStackAppearance';

const Stack = createNativeStackNavigator();
const linking = createLinking('SignIn', { SignIn: '' });

export function SignedOutNavigator(): ReactElement {
  const { theme, screenOptions } = useStackAppearance();
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTheme } from '../ui/theme';
import { FONTS } from '../ui/tokens';

export function useStackAppearance(): { theme: Theme; screenOptions: NativeStackNavigationOptions } {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return {
    theme: { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: background, text, border } },
    screenOptions: {
      title: '',
      headerShadowVisible: false,
      headerTintColor: text,
      headerBackButtonDisplayMode: 'minimal',
      headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 17, fontWeight: 'normal' },
    },
  };
}

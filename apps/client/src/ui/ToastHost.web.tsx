import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import { useTheme } from './theme';
import { FONTS, RADIUS } from './tokens';

export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const style = {
    fontFamily: FONTS.semiBold,
    fontSize: 14,
    borderRadius: RADIUS.field,
    border: 0,
    background: colors.text,
    color: colors.background,
  };
  return <Toaster position="top-center" toastOptions={{ style }} />;
}

import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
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
  // Sheets are children of the body too, and would otherwise cover the toasts.
  return createPortal(<Toaster position="top-center" toastOptions={{ style }} />, document.body);
}

import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READING_WIDTH } from './tokens';

export type Layout = 'phone' | 'tablet' | 'computer';
export type ContentWidth = 'form' | 'reading' | 'full';

export const NAVIGATION_WIDTHS: Record<Layout, number> = { phone: 0, tablet: 88, computer: 248 };
const MAX_CONTENT_WIDTHS: Record<ContentWidth, number> = { form: 420, reading: READING_WIDTH, full: 1280 };

export interface ScreenChrome {
  /** The screen is reached from the tabs or the sidebar, so it has a large title and no back button. */
  isTopLevel: boolean;
  hasTabBar: boolean;
  hasSideNavigation: boolean;
  /** The offline, pending and subscription notices. */
  banner: ReactNode;
}

export const ScreenChromeContext = createContext<ScreenChrome>({
  isTopLevel: false,
  hasTabBar: false,
  hasSideNavigation: false,
  banner: null,
});

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width < 768) {
    return 'phone';
  }
  return width < 1100 ? 'tablet' : 'computer';
}

/** The width of a screen's centred column, and the horizontal padding that centres it. */
export function useContentColumn(contentWidth: ContentWidth): { width: number; padding: number } {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const { hasSideNavigation } = useContext(ScreenChromeContext);
  const screenWidth = useWindowDimensions().width - (hasSideNavigation ? NAVIGATION_WIDTHS[layout] : 0);
  const minPadding = (layout === 'phone' ? GUTTER : 28) + Math.max(insets.left, insets.right);
  const padding = Math.max(minPadding, (screenWidth - MAX_CONTENT_WIDTHS[contentWidth]) / 2);
  return { width: screenWidth - 2 * padding, padding };
}

/** Padding instead of a maximum width, so that the whole screen scrolls and not only the column. */
export function useContentStyle(contentWidth: ContentWidth): { paddingHorizontal: number } {
  return { paddingHorizontal: useContentColumn(contentWidth).padding };
}

/** The space that the home indicator takes, unless the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(ScreenChromeContext).hasTabBar ? 0 : bottom;
}

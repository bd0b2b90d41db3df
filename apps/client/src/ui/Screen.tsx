import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ScreenChromeContext, useBottomInset, useContentStyle, useLayout, type ContentWidth } from './layout';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { GUTTER } from './tokens';
import { useRefreshControl } from './useRefreshControl';

interface Props {
  title: string;
  /** A line above the large title of a top-level screen. */
  eyebrow?: string;
  /** Takes the place of the title in the header. The browser tab keeps `title`. */
  headerTitle?: ReactNode;
  /** The screen draws its whole header itself, as the first of its children. */
  hasOwnHeader?: boolean;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
  width?: ContentWidth;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, banners, keyboard handling and footer. */
export function Screen(props: Props): ReactElement {
  const { title, eyebrow, headerTitle, hasOwnHeader, actions, footer, onRefresh, children } = props;
  const { isScrollable = true, width = 'reading', background = 'background' } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors[background];
  const { isTopLevel, banner } = useContext(ScreenChromeContext);
  const topPadding = useSafeAreaInsets().top + (useLayout() === 'phone' ? 8 : 24);
  const bottomInset = useBottomInset();
  const contentStyle = useContentStyle(width);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasStackHeader = !isTopLevel && !hasOwnHeader;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerShown: hasStackHeader,
      headerStyle: { backgroundColor },
      headerTitle: headerTitle === undefined ? undefined : () => headerTitle,
      // Native headers have their own margin.
      headerRight: actions
        ? () => <Row style={Platform.OS === 'web' && { marginRight: GUTTER }}>{actions}</Row>
        : undefined,
    });
  }, [navigation, title, hasStackHeader, backgroundColor, headerTitle, actions]);

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, contentStyle, { paddingBottom: Math.max(bottomInset, 12) }]}
    >
      {footer}
    </View>
  );

  return (
    <View style={{ flex: 1, backgroundColor, paddingTop: hasStackHeader ? 0 : topPadding }}>
      {isTopLevel && !hasOwnHeader && (
        <View style={[styles.largeHeader, contentStyle]}>
          {eyebrow ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.eyebrow}>
              {eyebrow}
            </Text>
          ) : null}
          <Row style={styles.titleRow}>
            <Text variant="display" role="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            {actions}
          </Row>
        </View>
      )}
      <View style={contentStyle}>{banner}</View>
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + 32}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, contentStyle, { paddingBottom: 24 + (footer ? 0 : bottomInset) }]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer && (
            <KeyboardStickyView offset={{ opened: Math.max(bottomInset - 12, 0) }}>{footerView}</KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
          <Column fills style={{ paddingBottom: footer ? 0 : bottomInset }}>
            {children}
          </Column>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  largeHeader: { paddingBottom: 8 },
  eyebrow: { marginBottom: -4 },
  titleRow: { minHeight: 48 },
  content: { flexGrow: 1, gap: 16, paddingTop: 4 },
  footer: { paddingTop: 12, gap: 8, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));

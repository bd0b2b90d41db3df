import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from './AppModal';
import { IconButton } from './Button';
import { KeyboardAvoidingView } from './keyboard';
import { useLayout } from './layout';
import { Column } from './Stack';
import { Text } from './Text';
import { createStyles } from './theme';
import { GUTTER } from './tokens';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height, so that the sheet does not resize while its list is filtered. */
  isTall?: boolean;
  /** Pass false when the child is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a dialog on wider screens. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  header,
  footer,
  isTall,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPhone = useLayout() === 'phone';
  const bottomInset = isPhone ? insets.bottom : 0;

  return (
    <AppModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isPhone ? { paddingTop: insets.top + 24 } : styles.dialogFrame]}
      >
        <SheetPanel
          isDraggable={isPhone}
          onClose={onClose}
          style={[styles.panel, !isPhone && styles.dialogPanel, isTall && styles.tallPanel]}
          header={
            <View style={styles.titleRow}>
              <Column fills gap={2}>
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
              </Column>
              <IconButton icon={X} label="Close" onPress={onClose} style={styles.closeButton} />
            </View>
          }
        >
          {header && <View style={styles.header}>{header}</View>}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: GUTTER + (footer ? 0 : bottomInset) }]}
            >
              {children}
            </ScrollView>
          ) : (
            <Column fills>{children}</Column>
          )}
          {footer && <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, 12) }]}>{footer}</View>}
        </SheetPanel>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogFrame: { justifyContent: 'center', alignItems: 'center', marginVertical: 40 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  dialogPanel: { width: 520, maxHeight: 820, paddingTop: 20, borderRadius: 28 },
  tallPanel: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingBottom: 12 },
  closeButton: { marginTop: -8, marginRight: -8 },
  header: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
  content: { paddingHorizontal: GUTTER, gap: 16 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

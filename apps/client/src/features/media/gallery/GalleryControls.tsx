import type { MediaView } from '@childcare/core/media/media.ts';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../ui/Text';
import { createStyles, useTheme } from '../../../ui/theme';
import { MIN_TARGET_SIZE, RADIUS, READING_WIDTH } from '../../../ui/tokens';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';
import { formatMediaPosition } from '../mediaLabels';
import { useDownloadMedia } from '../useDownloadMedia';

const EDGE_PADDING = 12;

interface Props {
  item: MediaView;
  index: number;
  count: number;
  onShowNeighbour(step: -1 | 1): void;
  onClose(): void;
}

function ControlButton({ icon: Icon, ...props }: TouchableProps & { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Icon size={22} color={useTheme().colors.onPhoto} />
    </Touchable>
  );
}

export function GalleryControls({ item, index, count, onShowNeighbour, onClose }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { download, pendingItems, outcome } = useDownloadMedia();
  const sides = { left: insets.left + EDGE_PADDING, right: insets.right + EDGE_PADDING };
  const status = pendingItems.length > 0 ? 'Saving…' : (outcome?.message ?? `${index + 1} / ${count}`);

  return (
    <>
      <View style={[styles.bar, sides, { top: insets.top + EDGE_PADDING }]}>
        <ControlButton icon={X} aria-label="Close" onPress={onClose} />
        <View style={styles.textBox}>
          <Text
            variant="label"
            color="onPhoto"
            aria-live="polite"
            aria-label={outcome?.message ?? formatMediaPosition(item.kind, index, count)}
            isCentered
          >
            {status}
          </Text>
        </View>
        <ControlButton
          icon={Download}
          aria-label="Download"
          disabled={pendingItems.length > 0}
          onPress={() => download([item])}
        />
      </View>
      <View style={[styles.bar, styles.bottomBar, sides, { bottom: insets.bottom + EDGE_PADDING }]}>
        {count > 1 && (
          <ControlButton
            icon={ChevronLeft}
            aria-label="Previous"
            disabled={index === 0}
            onPress={() => onShowNeighbour(-1)}
          />
        )}
        <View style={styles.captionFrame}>
          {item.caption ? (
            <ScrollView style={styles.caption} contentContainerStyle={styles.textBox}>
              <Text color="onPhoto" isCentered>
                {item.caption}
              </Text>
            </ScrollView>
          ) : null}
        </View>
        {count > 1 && (
          <ControlButton
            icon={ChevronRight}
            aria-label="Next"
            disabled={index === count - 1}
            onPress={() => onShowNeighbour(1)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  bottomBar: { alignItems: 'flex-end' },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoOverlay,
  },
  textBox: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    backgroundColor: colors.photoOverlay,
  },
  captionFrame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  caption: { flexGrow: 0, maxWidth: READING_WIDTH, maxHeight: 132 },
}));

import type { AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import { getFullName, type Child } from '@childcare/core/people/child.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProfileAvatar } from '../people/ProfileAvatar';
import { STATUS_TONES } from './attendanceLabels';
import type { SyncStatus } from './roll';

interface Props {
  child: Child;
  name: string;
  status: AttendanceStatus;
  statusLabel: string;
  syncStatus: SyncStatus;
  avatarSize: number;
  isSelected: boolean;
  onPress(childId: string): void;
  onOpen(childId: string): void;
}

const SYNC_BADGES = {
  synced: undefined,
  pending: { label: 'Pending sync', tone: 'amber' },
  failed: { label: 'Not sent', tone: 'red' },
} as const;

/** Every prop keeps its identity until this child changes, so a tap re-renders one tile. */
export const ChildTile = memo(function ChildTile(props: Props): ReactElement {
  const { child, name, status, statusLabel, syncStatus, avatarSize, isSelected, onPress, onOpen } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const fullName = getFullName(child);
  const isPresent = status === 'present';
  const syncBadge = SYNC_BADGES[syncStatus];
  const labelParts = [fullName, statusLabel, child.alertText && 'Has an alert', syncBadge?.label];
  return (
    <View style={[styles.tile, isSelected && styles.selectedTile]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(child.id)}
        style={styles.body}
      >
        <View style={[styles.ring, isPresent && styles.presentRing]}>
          <ProfileAvatar
            photoId={child.photoId}
            name={fullName}
            size={avatarSize}
            tone={isPresent ? undefined : 'neutral'}
          />
        </View>
        <Text variant="strong" isCentered numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View style={styles.badge}>
          <Badge isCompact {...(syncBadge ?? { label: statusLabel, tone: STATUS_TONES[status] })} />
        </View>
        {child.alertText !== '' && (
          <View style={styles.alertIcon}>
            <TriangleAlert size={17} color={colors.error} />
          </View>
        )}
      </Touchable>
      <Touchable aria-label={`Open ${fullName}’s day`} onPress={() => onOpen(child.id)} style={styles.openButton}>
        <Ellipsis size={18} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary },
  body: { flexGrow: 1, alignItems: 'center', paddingTop: 10, paddingBottom: 12, paddingHorizontal: 3 },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  presentRing: { borderColor: colors.primary },
  name: { maxWidth: '100%', marginTop: 2, marginBottom: 4 },
  badge: { maxWidth: '100%', marginTop: 'auto' },
  alertIcon: { position: 'absolute', top: 9, left: 8 },
  openButton: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

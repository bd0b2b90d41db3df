import { countStatuses, type StatusCounts } from '@childcare/core/attendance/attendanceStatus.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useNavigator } from '../../navigation/useNavigator';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FONTS, LIGHT_THEME, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProfileAvatar } from '../people/ProfileAvatar';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useRoll, type Roll } from './useRoll';

const MAX_AVATAR_COUNT = 3;
const TRACK_COLOR = 'rgba(255, 255, 255, 0.2)';
// The card is deep green in both themes.
const { primary, onPrimary, sun } = LIGHT_THEME.colors;

function formatOtherCounts({ present, expected, signed_out: signedOut, absent }: StatusCounts): string {
  const parts = [
    expected && `${expected} not in yet`,
    signedOut && `${signedOut} gone home`,
    absent && `${absent} absent`,
  ];
  return parts.filter(Boolean).join(' · ') || (present > 0 ? 'Everyone has arrived' : 'No one is booked today');
}

function RollSummary({ roll: { entries, openEntries } }: { roll: Roll }): ReactElement | null {
  const navigator = useNavigator();
  if (entries.length === 0) {
    return null;
  }
  const counts = countStatuses(entries);
  const totalCount = entries.length - counts.not_booked;
  const presentEntries = entries.filter(({ status }) => status === 'present');
  return (
    <Touchable onPress={() => navigator.open('Attendance')} style={styles.card}>
      <Column>
        <Row>
          <Text variant="heading" style={styles.headline}>
            <Text style={styles.count}>{counts.present}</Text> of {totalCount} here
          </Text>
          {presentEntries.slice(0, MAX_AVATAR_COUNT).map(({ child }) => (
            <View key={child.id} style={styles.avatar}>
              <ProfileAvatar photoId={child.photoId} name={getFullName(child)} size={34} />
            </View>
          ))}
        </Row>
        <Text variant="caption" style={styles.text}>
          {formatOtherCounts(counts)}
        </Text>
      </Column>
      <ProgressBar
        label="Children here"
        fraction={counts.present / Math.max(totalCount, 1)}
        color={sun}
        trackColor={TRACK_COLOR}
      />
      {openEntries.length > 0 && (
        <Text variant="label" style={styles.text}>
          {formatCount(openEntries.length, 'missed sign-out')} to check
        </Text>
      )}
    </Touchable>
  );
}

/** Today's count for the selected rooms, on the staff Home. */
export function AttendanceCard(): ReactElement {
  const query = useRoll(useRoomSelection().rooms.map(({ id }) => id));
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={108} radius={RADIUS.card} />
    </Skeleton>
  );
  return (
    <QueryBoundary query={query} subject="attendance" skeleton={skeleton}>
      {(roll) => <RollSummary roll={roll} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, paddingTop: 12, borderRadius: RADIUS.card, backgroundColor: primary },
  headline: { flex: 1, lineHeight: 44, color: onPrimary },
  count: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 44, color: onPrimary },
  text: { color: onPrimary },
  avatar: { marginLeft: -15, borderWidth: 2, borderColor: primary, borderRadius: RADIUS.pill },
});

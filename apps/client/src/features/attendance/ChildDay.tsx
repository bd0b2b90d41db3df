import { formatDay } from '@childcare/core/dates/formatDate.ts';
import { formatBookedWeekdays, getFullName, type Child } from '@childcare/core/people/child.ts';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { RowsSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { ProfileAvatar } from '../people/ProfileAvatar';
import { ChildDayActions } from './ChildDayActions';
import { ChildDayDetails } from './ChildDayDetails';
import type { RollEntry } from './roll';
import type { Recorder } from './useRecorder';
import { useRoll } from './useRoll';

export const PANEL_WIDTH = 340;

export interface DaySelection {
  child: Child;
  /** Undefined for today. */
  date: string | undefined;
}

interface Props {
  selection: DaySelection;
  recorder: Recorder;
}

function useRollEntry({ child, date }: DaySelection): RollEntry | undefined {
  return useRoll([child.roomId], date).data?.entries.find((entry) => entry.child.id === child.id);
}

function formatSubtitle({ child, date }: DaySelection): string {
  const bookedDays = formatBookedWeekdays(child.bookedWeekdays);
  if (date) {
    return formatDay(date);
  }
  return child.bookedWeekdays.length > 0 ? `Booked ${bookedDays}` : bookedDays;
}

export function ChildDaySheet({ selection, recorder, onClose }: Props & { onClose(): void }): ReactElement {
  const entry = useRollEntry(selection);
  return (
    <Sheet
      title={getFullName(selection.child)}
      subtitle={formatSubtitle(selection)}
      onClose={onClose}
      footer={entry && <ChildDayActions entry={entry} recorder={recorder} />}
    >
      {entry ? <ChildDayDetails entry={entry} recorder={recorder} /> : <RowsSkeleton rowCount={2} />}
    </Sheet>
  );
}

function PanelContent({ selection, recorder }: Props): ReactElement {
  const styles = useStyles();
  const entry = useRollEntry(selection);
  const name = getFullName(selection.child);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={12}>
          <ProfileAvatar photoId={selection.child.photoId} name={name} size={56} />
          <Column fills>
            <Text variant="title" role="heading" aria-level={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatSubtitle(selection)}
            </Text>
          </Column>
        </Row>
        {entry ? <ChildDayDetails entry={entry} recorder={recorder} /> : <RowsSkeleton rowCount={2} />}
      </ScrollView>
      <View style={styles.actions}>{entry && <ChildDayActions entry={entry} recorder={recorder} />}</View>
    </>
  );
}

export function ChildDayPanel({ selection, recorder }: { selection?: DaySelection; recorder: Recorder }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="complementary"
      aria-label="Child’s day"
      style={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}
    >
      {selection ? (
        <PanelContent key={selection.child.id} selection={selection} recorder={recorder} />
      ) : (
        <View style={[styles.content, { flex: 1 }]}>
          <EmptyState
            icon={UserCheck}
            title="Tap to sign in or out"
            message="Use the three dots on a tile to see a child’s times and phone numbers without changing anything."
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { padding: 20, paddingTop: 28, gap: 16 },
  actions: { paddingHorizontal: 20, paddingVertical: 12, gap: 4 },
}));

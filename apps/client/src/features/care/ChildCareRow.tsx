import { getNextCheckTime } from '@childcare/core/care/computeSleeps.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/useNavigator';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProfileAvatar } from '../people/ProfileAvatar';
import { getChoice, getChoiceError, listOptions, listSavedMeals, type CareChoice, type CareDraft } from './careDraft';
import { getCareCategory } from './careLabels';
import { OptionControl, VolumeControl } from './ChoiceControls';
import type { CareDay } from './useCareDays';

interface Props {
  day: CareDay;
  draft: CareDraft;
  now: Date;
  onChange(choice: CareChoice | undefined): void;
}

export function isCheckOverdue({ openSleep, status }: CareDay, now: Date): boolean {
  return status === 'present' && openSleep !== undefined && getNextCheckTime(openSleep) <= now;
}

/** The line under the name: the next sleep check, or the last entry of the category. */
function describeHistory(day: CareDay, draft: CareDraft, now: Date): string | undefined {
  const formatShortTime = (time: string | Date): string => formatTime(time, day.timeZone, 'h:mm');
  if (draft.category === 'sleep' && day.openSleep) {
    return `${isCheckOverdue(day, now) ? 'Check due' : 'Check by'} ${formatShortTime(getNextCheckTime(day.openSleep))}`;
  }
  const entries = draft.category === 'meal' ? listSavedMeals(draft, day) : day.entries;
  const lastEntry = entries.filter((entry) => getCareCategory(entry.type) === draft.category).at(-1);
  const prefix = { meal: 'Saved', sleep: 'Woke', toileting: 'Last', bottle: 'Last', sunscreen: 'Last' }[draft.category];
  return lastEntry && `${prefix} ${formatShortTime(lastEntry.occurredAt)}`;
}

export function ChildCareRow({ day, draft, now, onChange }: Props): ReactElement {
  const { child, name, timeZone } = day;
  const navigator = useNavigator();
  const history = describeHistory(day, draft, now);
  const error = getChoiceError(draft, day, now);
  const isOverdue = draft.category === 'sleep' && isCheckOverdue(day, now);
  const savedAmount = listSavedMeals(draft, day).at(-1)?.mealAmount;
  const savedChoice: CareChoice | undefined = savedAmount ? { type: 'meal', mealAmount: savedAmount } : undefined;
  const controlProps = { childName: name, value: getChoice(draft, day) ?? savedChoice, onChange };

  return (
    <Column style={styles.container}>
      <Row gap={4} wraps>
        <Touchable
          accessibilityHint="Opens the daily report"
          onPress={() => navigator.open('DailyReport', { childId: child.id, date: getCalendarDate(now, timeZone) })}
          style={styles.child}
        >
          <ProfileAvatar photoId={child.photoId} name={getFullName(child)} size={34} />
          <Column fills>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            {history && (
              <Text variant="caption" color={isOverdue ? 'error' : 'textSecondary'}>
                {history}
              </Text>
            )}
          </Column>
        </Touchable>
        {draft.category === 'bottle' ? (
          <VolumeControl {...controlProps} />
        ) : (
          <OptionControl {...controlProps} options={listOptions(draft.category, day)} />
        )}
      </Row>
      {error && (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 10, paddingVertical: 6 },
  child: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
  },
});

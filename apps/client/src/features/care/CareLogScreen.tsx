import { getDefaultMeal } from '@childcare/core/care/careEntry.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useDevice, useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Chip, ChipScroller } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyRoll } from '../attendance/EmptyRoll';
import { RoomPicker } from '../rooms/RoomPicker';
import { getTimeZone } from '../rooms/serviceDetails';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { LeaveConfirmation } from '../templates/LeaveConfirmation';
import { findBulkOption, getChoice, getChoiceError, type CareDraft } from './careDraft';
import { CARE_CATEGORIES, CATEGORY_DETAILS, type CareCategory } from './careLabels';
import { ChildCareRow, isCheckOverdue } from './ChildCareRow';
import { SharedDetailsCard } from './SharedDetailsCard';
import { TodayEntries } from './TodayEntries';
import { useCareDays } from './useCareDays';
import { useCareRecorder } from './useCareRecorder';

function formatChildCount(childCount: number): string {
  return formatCount(childCount, 'child', 'children');
}

function EmptyRoom(): ReactElement {
  const navigator = useNavigator();
  return (
    <EmptyState
      icon={UserCheck}
      title="No one is signed in"
      message="Sign children in, then record their care here."
      action={<Button label="Open Attendance" onPress={() => navigator.open('Attendance')} />}
    />
  );
}

export function CareLogScreen(): ReactElement {
  const { room, rooms } = useRoomSelection();
  const timeZone = getTimeZone(useProfile(), room?.id);
  const { feedback } = useDevice();
  const now = useNow();
  const recorder = useCareRecorder();
  const query = useCareDays(rooms.map(({ id }) => id));
  const [category, setCategory] = useState<CareCategory>('meal');
  const [drafts, setDrafts] = useState<Partial<Record<CareCategory, CareDraft>>>({});
  const [showsSignedOut, setShowsSignedOut] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const defaultMeal = getDefaultMeal(formatTime(now, timeZone, 'HH:mm'));
  const draft = drafts[category] ?? { category, meal: defaultMeal, time: '', note: '', choices: {} };
  const allDays = query.data ?? [];
  const days = allDays.filter(
    (day) => day.status === 'present' || (day.status === 'signed_out' && (showsSignedOut || getChoice(draft, day))),
  );
  const hiddenDayCount = allDays.filter((day) => day.status === 'signed_out' && !days.includes(day)).length;
  const chosenDays = days.filter((day) => getChoice(draft, day));
  const overdueNames = allDays.filter((day) => isCheckOverdue(day, now)).map((day) => day.name);
  const bulkOption = findBulkOption(draft, days);
  const hasUnsavedInput = Object.values(drafts).some(
    ({ note, choices }) => note !== '' || Object.values(choices).some(Boolean),
  );

  function updateDraft(changes: Partial<CareDraft>): void {
    setDrafts({ ...drafts, [category]: { ...draft, ...changes } });
  }

  function updateChoices(choices: CareDraft['choices']): void {
    updateDraft({ choices: { ...draft.choices, ...choices } });
  }

  async function saveDraft(): Promise<void> {
    const invalidDay = chosenDays.find((day) => getChoiceError(draft, day, now));
    if (invalidDay) {
      return feedback.showToast(`Check ${invalidDay.name}’s entry first.`, 'error');
    }
    setIsSaving(true);
    const results = await Promise.all(chosenDays.map((day) => recorder.saveChoice(draft, day)));
    setIsSaving(false);
    if (results.includes(false)) {
      const savedDays = chosenDays.filter((_, index) => results[index]);
      return updateChoices(Object.fromEntries(savedDays.map((day) => [day.child.id, undefined])));
    }
    setDrafts(({ [category]: _savedDraft, ...otherDrafts }) => otherDrafts);
    feedback.playHaptic('success');
    feedback.showToast(`Saved for ${formatChildCount(chosenDays.length)}`, 'success');
  }

  const saveButton = (
    <Button
      label={chosenDays.length > 0 ? `Save for ${formatChildCount(chosenDays.length)}` : 'Save'}
      disabled={chosenDays.length === 0}
      isLoading={isSaving}
      onPress={() => void saveDraft()}
    />
  );
  const bulkButton = bulkOption && (
    <Button
      label={bulkOption.label}
      variant="text"
      isCompact
      disabled={Object.keys(bulkOption.choices).length === 0}
      onPress={() => updateChoices(bulkOption.choices)}
    />
  );
  const log = (
    <>
      <ChipScroller>
        {CARE_CATEGORIES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={CATEGORY_DETAILS[value].label}
            icon={CATEGORY_DETAILS[value].icon}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipScroller>
      {overdueNames.length > 0 && (
        <Banner
          icon={AlarmClock}
          tone="red"
          message={`Sleep check due: ${overdueNames.join(', ')}`}
          onPress={category === 'sleep' ? undefined : () => setCategory('sleep')}
        />
      )}
      {days.length === 0 ? (
        <EmptyRoom />
      ) : (
        <>
          <SharedDetailsCard draft={draft} timeZone={timeZone} onChange={updateDraft} />
          <Section title={`${formatChildCount(days.length)} ${showsSignedOut ? 'today' : 'here'}`} action={bulkButton}>
            <RowGroup>
              {days.map((day) => (
                <ChildCareRow
                  key={day.child.id}
                  {...{ day, draft, now }}
                  onChange={(choice) => updateChoices({ [day.child.id]: choice })}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      {hiddenDayCount > 0 && (
        <Button label={`Show ${hiddenDayCount} gone home`} variant="text" onPress={() => setShowsSignedOut(true)} />
      )}
      <TodayEntries key={category} days={allDays} category={category} />
    </>
  );

  return (
    <Screen title="Care log" actions={<RoomPicker />} footer={days.length > 0 && saveButton} onRefresh={query.refetch}>
      <QueryBoundary query={query} subject="the children">
        {() => (allDays.length === 0 ? <EmptyRoll /> : log)}
      </QueryBoundary>
      <LeaveConfirmation isActive={hasUnsavedInput} />
    </Screen>
  );
}

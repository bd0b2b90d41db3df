import {
  EMPTY_CARE_DETAILS,
  volumeField,
  type CareEntry,
  type CareEntryInput,
  type Meal,
} from '@childcare/core/care/careEntry.ts';
import { getCalendarDate, getInstant } from '@childcare/core/dates/calendarDate.ts';
import type { CareCategory } from './careLabels';
import type { CareDay, LoggedEntry } from './useCareDays';

/** The fields of an entry that differ between children. */
export type CareChoice = Pick<CareEntry, 'type'> & Partial<Pick<CareEntry, keyof typeof EMPTY_CARE_DETAILS>>;

export interface CareOption {
  label: string;
  choice: CareChoice;
}

export interface SharedDetails {
  meal: Meal;
  /** `HH:mm`, or empty for the time of saving. */
  time: string;
  note: string;
}

export interface CareDraft extends SharedDetails {
  category: CareCategory;
  /** By childId. */
  choices: Partial<Record<string, CareChoice>>;
}

const ATE_ALL: CareOption = { label: 'All', choice: { type: 'meal', mealAmount: 'all' } };
const APPLIED: CareOption = { label: 'Mark applied', choice: { type: 'sunscreen' } };
const ASLEEP: CareOption = { label: 'Start sleep', choice: { type: 'sleep_start' } };
const CHECKED: CareOption = { label: 'Check', choice: { type: 'sleep_check' } };

export function listOptions(category: Exclude<CareCategory, 'bottle'>, day: CareDay): CareOption[] {
  switch (category) {
    case 'meal':
      return [
        { label: 'None', choice: { type: 'meal', mealAmount: 'none' } },
        { label: 'Some', choice: { type: 'meal', mealAmount: 'some' } },
        ATE_ALL,
      ];
    case 'sleep':
      return day.openSleep ? [CHECKED, { label: 'End sleep', choice: { type: 'sleep_end' } }] : [ASLEEP];
    case 'toileting':
      return [
        { label: 'Dry', choice: { type: 'toileting', toiletingResult: 'dry' } },
        { label: 'Wet', choice: { type: 'toileting', toiletingResult: 'wet' } },
        { label: 'Soiled', choice: { type: 'toileting', toiletingResult: 'soiled' } },
        { label: 'Toilet', choice: { type: 'toileting', toiletingResult: 'toilet' } },
      ];
    case 'sunscreen':
      return [APPLIED];
  }
}

/** The saved entries of the draft's meal, which a new choice for that child replaces. */
export function listSavedMeals({ category, meal }: CareDraft, day: CareDay): LoggedEntry[] {
  return category === 'meal' ? day.entries.filter((entry) => entry.meal === meal) : [];
}

/** The child's choice, unless another device has since started or ended the sleep that it was made for. */
export function getChoice({ category, choices }: CareDraft, day: CareDay): CareChoice | undefined {
  const choice = choices[day.child.id];
  const isStale = category === 'sleep' && (choice?.type === 'sleep_start') === Boolean(day.openSleep);
  return isStale ? undefined : choice;
}

/** The action that gives the same choice to every child who has none. Toileting and bottles have no such action. */
export function findBulkOption(
  draft: CareDraft,
  days: CareDay[],
): { label: string; choices: CareDraft['choices'] } | undefined {
  const sleepingDays = days.filter((day) => day.openSleep);
  const isChecking = sleepingDays.length > 0;
  const action = {
    meal: { label: 'Everyone ate all', option: ATE_ALL, days },
    sunscreen: { label: 'Applied to everyone', option: APPLIED, days },
    sleep: isChecking
      ? { label: 'Checked everyone', option: CHECKED, days: sleepingDays }
      : { label: 'Everyone asleep', option: ASLEEP, days },
    toileting: undefined,
    bottle: undefined,
  }[draft.category];
  if (!action) {
    return undefined;
  }
  const unsetDays = action.days.filter((day) => !getChoice(draft, day) && listSavedMeals(draft, day).length === 0);
  const choices = Object.fromEntries(unsetDays.map((day) => [day.child.id, action.option.choice]));
  return { label: action.label, choices };
}

function getOccurredAt({ time }: CareDraft, { timeZone }: CareDay, now: Date): Date {
  return time ? getInstant(getCalendarDate(now, timeZone), time, timeZone) : now;
}

/** Why the child's choice cannot be saved, in the user's words. */
export function getChoiceError(draft: CareDraft, day: CareDay, now: Date): string | undefined {
  const choice = getChoice(draft, day);
  if (choice?.type === 'bottle' && !volumeField.isValidSync(choice.volumeMl)) {
    return 'Enter 1 to 500 mL';
  }
  const lastSleep = day.sleeps.at(-1);
  if (choice && draft.category === 'sleep' && draft.time && lastSleep) {
    const isTooEarly = getOccurredAt(draft, day, now) <= new Date(lastSleep.endedAt ?? lastSleep.startedAt);
    const message = `Choose a time after ${day.name} ${lastSleep.endedAt ? 'woke up' : 'fell asleep'}`;
    return isTooEarly ? message : undefined;
  }
  return undefined;
}

export function createEntryInput(
  draft: CareDraft,
  day: CareDay,
  choice: CareChoice,
  now: Date,
): Omit<CareEntryInput, 'entryId'> {
  return {
    ...EMPTY_CARE_DETAILS,
    ...choice,
    meal: choice.type === 'meal' ? draft.meal : null,
    childId: day.child.id,
    date: getCalendarDate(now, day.timeZone),
    occurredAt: getOccurredAt(draft, day, now).toISOString(),
    note: draft.note,
    isRemoved: false,
  };
}

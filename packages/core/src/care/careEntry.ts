import { object, type InferType, type Schema } from 'yup';
import {
  booleanField,
  countField,
  dateField,
  enumField,
  idField,
  stringField,
  textField,
  timestampField,
} from '../api/fields.ts';

export const SLEEP_ENTRY_TYPES = ['sleep_start', 'sleep_check', 'sleep_end'] as const;
export const CARE_ENTRY_TYPES = ['meal', 'bottle', 'toileting', 'sunscreen', ...SLEEP_ENTRY_TYPES] as const;
export const MEALS = ['breakfast', 'morning_tea', 'lunch', 'afternoon_tea', 'late_snack'] as const;
export const MEAL_AMOUNTS = ['none', 'some', 'all'] as const;
export const TOILETING_RESULTS = ['dry', 'wet', 'soiled', 'toilet'] as const;

export type CareEntryType = (typeof CARE_ENTRY_TYPES)[number];
export type Meal = (typeof MEALS)[number];
export type MealAmount = (typeof MEAL_AMOUNTS)[number];
export type ToiletingResult = (typeof TOILETING_RESULTS)[number];

const VOLUME_MESSAGE = 'Enter 1 to 500 mL';
export const volumeField = countField().min(1, VOLUME_MESSAGE).max(500, VOLUME_MESSAGE);
export const careNoteField = textField(300).trim();

/** A `when` builder for a field that entries of `ownerType` require, and that is null for every other type. */
function requireForType(ownerType: CareEntryType): (values: unknown[], field: Schema) => Schema {
  return ([type], field) =>
    type === ownerType ? field.required() : field.test('null', 'Leave this empty', (value) => value === null);
}

/** What a family reads. */
export const careEntrySchema = object({
  entryId: idField(),
  type: enumField(CARE_ENTRY_TYPES),
  occurredAt: timestampField(),
  meal: enumField(MEALS).nullable().when('type', requireForType('meal')),
  mealAmount: enumField(MEAL_AMOUNTS).nullable().when('type', requireForType('meal')),
  volumeMl: volumeField.nullable().when('type', requireForType('bottle')),
  toiletingResult: enumField(TOILETING_RESULTS).nullable().when('type', requireForType('toileting')),
  note: stringField(),
});

export const careEntryInputSchema = careEntrySchema.shape({
  childId: idField(),
  date: dateField(),
  note: careNoteField,
  /** A removal repeats the whole entry, because it can reach the server before the entry does. It is permanent. */
  isRemoved: booleanField(),
});

export const roomCareEntrySchema = careEntryInputSchema.shape({
  /** Empty on a device that has not yet fetched the entry. */
  recordedByName: stringField(),
});

export type CareEntry = InferType<typeof careEntrySchema>;
export type CareEntryInput = InferType<typeof careEntryInputSchema>;
export type RoomCareEntry = InferType<typeof roomCareEntrySchema>;

/** The fields that only one entry type uses. */
export const EMPTY_CARE_DETAILS = { meal: null, mealAmount: null, volumeMl: null, toiletingResult: null };

export function sortCareEntries<Entry extends CareEntry>(entries: Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      Date.parse(first.occurredAt) - Date.parse(second.occurredAt) || (first.entryId < second.entryId ? -1 : 1),
  );
}

/** The meal that is usually being recorded at `time` (`HH:mm`). */
export function getDefaultMeal(time: string): Meal {
  const endTimes: [Meal, string][] = [
    ['breakfast', '09:00'],
    ['morning_tea', '11:00'],
    ['lunch', '14:00'],
    ['afternoon_tea', '16:30'],
  ];
  return endTimes.find(([, endTime]) => time < endTime)?.[0] ?? 'late_snack';
}

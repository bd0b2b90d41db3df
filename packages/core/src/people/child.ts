import { array, number, object, type InferType } from 'yup';
import {
  booleanField,
  dateField,
  enumField,
  idField,
  idListField,
  requiredTextField,
  textField,
} from '../api/fields.ts';

/** Ordered from the strictest to the most permissive. */
export const PHOTO_CONSENTS = ['none', 'own_family', 'group'] as const;
export type PhotoConsent = (typeof PHOTO_CONSENTS)[number];

export const childDetailsSchema = object({
  firstName: requiredTextField(80, 'Enter a first name'),
  lastName: textField(80).trim(),
  preferredName: textField(80).trim().nullable(),
  birthDate: dateField('Enter a real date of birth'),
  roomId: idField('Choose a room'),
  photoConsent: enumField(PHOTO_CONSENTS),
  /** ISO weekdays: 1 is Monday. */
  bookedWeekdays: array(number().required().integer().min(1).max(7)).defined().max(7),
  alertText: textField(500).trim(),
  notes: textField(5000),
});

/** A child as staff see them. `effectivePhotoConsent` also accounts for the guardians' choices. */
export const childSchema = childDetailsSchema.shape({
  id: idField(),
  effectivePhotoConsent: enumField(PHOTO_CONSENTS),
  archived: booleanField(),
  photoId: idField().nullable(),
});

export type ChildDetails = InferType<typeof childDetailsSchema>;
export type Child = InferType<typeof childSchema>;

export interface ChildName {
  firstName: string;
  lastName: string;
  preferredName: string | null;
}

export function getShortName(child: ChildName): string {
  return child.preferredName || child.firstName;
}

export function getFullName(child: ChildName): string {
  return `${getShortName(child)} ${child.lastName}`.trim();
}

export const PHOTO_CONSENT_LABELS: Record<PhotoConsent, string> = {
  group: 'Group photos',
  own_family: 'Own family only',
  none: 'No photos',
};

export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Mon, Tue, Thu" */
export function formatBookedWeekdays(bookedWeekdays: number[]): string {
  return WEEKDAY_LABELS.filter((_label, index) => bookedWeekdays.includes(index + 1)).join(', ') || 'No regular days';
}

export const roomMoveSchema = object({
  roomId: idField('Choose a room'),
  childIds: idListField(200).min(1, 'Choose at least one child'),
});

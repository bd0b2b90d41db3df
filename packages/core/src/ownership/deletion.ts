import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { object } from 'yup';
import { requiredTextField, textField } from '../api/fields.ts';
import { listWordKeys } from '../privacy/words.ts';

export const RETENTION_YEAR_COUNT = 3;

export const confirmationSchema = object({ confirmationName: requiredTextField(200, 'Type the name to confirm') });
export const childDeletionSchema = confirmationSchema.shape({ reason: textField(500).trim() });

/** The date until which a service must keep a child's records. */
export function getRetentionEnd(lastAttendedOn: string): string {
  return lightFormat(addYears(parseISO(lastAttendedOn), RETENTION_YEAR_COUNT), 'yyyy-MM-dd');
}

/** Case, accents and punctuation need not be typed. */
export function isSameName(typedName: string, name: string): boolean {
  return listWordKeys(typedName).join('') === listWordKeys(name).join('');
}

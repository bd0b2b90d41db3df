import { object, type InferType } from 'yup';
import {
  booleanField,
  emailField,
  enumField,
  idField,
  idListField,
  listField,
  requiredTextField,
  stringField,
  textField,
} from '../api/fields.ts';
import { ROLES, STAFF_ROLES } from '../api/route.ts';
import { PHOTO_CONSENTS } from './child.ts';

export const contactDetailsSchema = object({
  name: requiredTextField(120, 'Enter a name'),
  phone: textField(30)
    .trim()
    .matches(/^[\d\s()+-]*$/, 'Use digits only'),
});

const inviteeSchema = contactDetailsSchema.shape({ email: emailField() });
export const staffInviteSchema = inviteeSchema.shape({ role: enumField(STAFF_ROLES), roomIds: idListField(200) });
export const guardianInviteSchema = inviteeSchema.shape({ restricted: booleanField() });

/** An admin, educator or parent as staff see them. */
export const personSchema = object({
  id: idField(),
  role: enumField(ROLES),
  name: stringField(),
  email: stringField(),
  phone: stringField(),
  hasJoined: booleanField(),
  archived: booleanField(),
  photoId: idField().nullable(),
  roomIds: listField(idField()),
  /** A parent's children, among those that the caller may see. */
  children: listField(object({ id: idField(), name: stringField() })),
});

export const guardianSchema = object({
  id: idField(),
  name: stringField(),
  phone: stringField(),
  hasJoined: booleanField(),
  restricted: booleanField(),
  photoConsent: enumField(PHOTO_CONSENTS).nullable(),
});

export type Person = InferType<typeof personSchema>;
export type Guardian = InferType<typeof guardianSchema>;
export type StaffInvite = InferType<typeof staffInviteSchema>;
export type GuardianInvite = InferType<typeof guardianInviteSchema>;

import { object, type InferType } from 'yup';
import { booleanField, enumField, idField, listField, stringField, timestampField } from '../api/fields.ts';
import { ROLES, type Role } from '../api/route.ts';
import { roomSchema, serviceSchema } from '../organisation/organisation.ts';
import { PHOTO_CONSENTS } from '../people/child.ts';
import { IMAGE_ACCESS_LEVELS } from '../serviceDevices/serviceDevice.ts';
import { SUBSCRIPTION_ACCESS_LEVELS, SUBSCRIPTION_STATUSES } from '../subscription/subscriptionAccess.ts';

const wardSchema = object({
  id: idField(),
  firstName: stringField(),
  lastName: stringField(),
  preferredName: stringField().nullable(),
  birthDate: stringField(),
  roomId: idField(),
  restricted: booleanField(),
  /** This guardian's own choice; null until they have made one. */
  photoConsent: enumField(PHOTO_CONSENTS).nullable(),
});

/** Who the caller is and what they can reach. The device keeps it with the session, so the app opens offline. */
export const profileSchema = object({
  userId: idField(),
  name: stringField(),
  email: stringField(),
  phone: stringField(),
  role: enumField(ROLES),
  imageAccess: enumField(IMAGE_ACCESS_LEVELS),
  organisation: object({
    id: idField(),
    name: stringField(),
    allowSelfPublish: booleanField(),
    subscriptionStatus: enumField(SUBSCRIPTION_STATUSES),
    subscriptionRenewsAt: timestampField(),
    subscriptionAccess: enumField(SUBSCRIPTION_ACCESS_LEVELS),
  }),
  services: listField(serviceSchema),
  rooms: listField(roomSchema),
  /** A parent's unarchived children; empty for staff. */
  wards: listField(wardSchema),
});

export type Profile = InferType<typeof profileSchema>;
export type Ward = InferType<typeof wardSchema>;

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', educator: 'Educator', parent: 'Parent' };

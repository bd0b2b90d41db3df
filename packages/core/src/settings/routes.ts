import { object, string } from 'yup';
import { newPasswordField } from '../accounts/session.ts';
import {
  booleanField,
  cursorField,
  emptySchema,
  idField,
  listField,
  pageField,
  stringField,
  timestampField,
} from '../api/fields.ts';
import { ADMIN_ROLES, ROLES, type RouteTable } from '../api/route.ts';
import { contactDetailsSchema } from '../people/person.ts';

export const currentPasswordSchema = object({ currentPassword: string().required('Enter your password').max(200) });
export const passwordChangeSchema = currentPasswordSchema.shape({ newPassword: newPasswordField });

export const settingsRoutes = {
  updateProfile: {
    summary: 'Change the caller’s name and phone number',
    method: 'PUT',
    path: '/me',
    roles: ROLES,
    input: contactDetailsSchema,
    output: emptySchema,
  },
  changePassword: {
    summary: 'Change the account’s password, and sign out its other devices',
    method: 'PUT',
    path: '/me/password',
    roles: ROLES,
    ignoresSubscription: true,
    ownsTransaction: true,
    input: passwordChangeSchema,
    output: emptySchema,
  },
  listSessions: {
    summary: 'List the devices on which the caller’s account is signed in',
    method: 'GET',
    path: '/me/sessions',
    roles: ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: object({
      sessions: listField(
        object({ id: idField(), deviceName: stringField(), lastUsedAt: timestampField(), isCurrent: booleanField() }),
      ),
    }),
  },
  revokeSession: {
    summary: 'Sign out one of the caller’s devices',
    method: 'DELETE',
    path: '/me/sessions/:sessionId',
    roles: ROLES,
    ignoresSubscription: true,
    input: object({ sessionId: idField() }),
    output: emptySchema,
  },
  closeAccount: {
    summary: 'Close the caller’s account in every organisation. What they wrote stays with the service',
    method: 'POST',
    path: '/me/close',
    roles: ROLES,
    ignoresSubscription: true,
    ownsTransaction: true,
    input: currentPasswordSchema,
    output: emptySchema,
  },
  listAuditEvents: {
    summary: 'List the organisation’s exports, deletions and access changes, newest first',
    method: 'GET',
    path: '/audit-events',
    roles: ADMIN_ROLES,
    input: object({ cursor: cursorField() }),
    output: pageField(
      object({
        id: idField(),
        action: stringField(),
        actorName: stringField(),
        /** The current name of what was changed; null once it has been deleted. */
        targetName: stringField().nullable(),
        createdAt: timestampField(),
      }),
    ),
  },
} as const satisfies RouteTable;

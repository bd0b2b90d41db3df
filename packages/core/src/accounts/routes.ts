import { object } from 'yup';
import { booleanField, emptySchema, enumField, idField, listField, stringField } from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';
import { profileSchema } from './profile.ts';
import {
  codeSchema,
  emailSchema,
  newPasswordField,
  refreshCredentialSchema,
  sessionDeviceSchema,
  sessionTokensSchema,
  signedInSessionSchema,
  signInSchema,
  signUpSchema,
} from './session.ts';

const deviceShape = { device: sessionDeviceSchema.optional().default(undefined) };

export const accountRoutes = {
  signIn: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in',
    roles: 'public',
    input: signInSchema.shape(deviceShape),
    output: signedInSessionSchema,
  },
  requestEmailCode: {
    summary: 'E-mail a code. The response is the same whether or not the address has an account',
    method: 'POST',
    path: '/auth/email-code',
    roles: 'public',
    input: emailSchema.shape({ purpose: enumField(['sign_in', 'sign_up']) }),
    output: emptySchema,
  },
  signInWithCode: {
    summary: 'Sign in with an e-mailed code, and optionally set a new password',
    method: 'POST',
    path: '/auth/sign-in-with-code',
    roles: 'public',
    input: emailSchema.concat(codeSchema).shape({ newPassword: newPasswordField.optional(), ...deviceShape }),
    output: signedInSessionSchema,
  },
  createOrganisation: {
    summary: 'Create an organisation with its first service and admin, and start the trial',
    method: 'POST',
    path: '/auth/sign-up',
    roles: 'public',
    input: signUpSchema.concat(codeSchema).shape(deviceShape),
    output: signedInSessionSchema,
  },
  getInvite: {
    summary: 'Describe the invite that a code belongs to',
    method: 'POST',
    path: '/auth/invite',
    roles: 'public',
    input: codeSchema,
    output: object({
      name: stringField(),
      email: stringField(),
      organisationName: stringField(),
      needsPassword: booleanField(),
    }),
  },
  acceptInvite: {
    summary: 'Accept an invite. An account that has a password keeps it',
    method: 'POST',
    path: '/auth/accept-invite',
    roles: 'public',
    input: codeSchema.shape({ password: newPasswordField.optional(), ...deviceShape }),
    output: signedInSessionSchema,
  },
  refreshSession: {
    summary: 'Exchange a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    roles: 'public',
    input: refreshCredentialSchema,
    output: sessionTokensSchema,
  },
  signOut: {
    summary: 'End the session of a refresh token',
    method: 'POST',
    path: '/auth/sign-out',
    roles: 'public',
    input: refreshCredentialSchema,
    output: emptySchema,
  },
  getProfile: {
    summary: 'Get the caller’s profile, rooms and children',
    method: 'GET',
    path: '/me',
    roles: ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: profileSchema,
  },
  listAccountUsers: {
    summary: 'List the roles and organisations of the caller’s account',
    method: 'GET',
    path: '/me/users',
    roles: ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: object({
      users: listField(object({ id: idField(), role: enumField(ROLES), organisationName: stringField() })),
    }),
  },
  switchUser: {
    summary: 'Start a session for another user of the caller’s account',
    method: 'POST',
    path: '/auth/switch-user',
    roles: ROLES,
    ignoresSubscription: true,
    input: object({ userId: idField(), ...deviceShape }),
    output: signedInSessionSchema,
  },
} as const satisfies RouteTable;

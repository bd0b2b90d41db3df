import { object, string, type InferType } from 'yup';
import { emailField, enumField, idField, requiredTextField, stringField } from '../api/fields.ts';
import { SERVICE_TYPES, TIME_ZONES } from '../organisation/organisation.ts';
import { profileSchema } from './profile.ts';

export const EMAIL_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters`;

export const sessionDeviceSchema = object({
  id: idField(),
  name: requiredTextField(200, 'Name the device'),
  refreshTransport: enumField(['body', 'cookie']),
});

/** `refreshToken` is null when it travels in a cookie. */
export const sessionTokensSchema = object({ accessToken: stringField(), refreshToken: stringField().nullable() });
export const signedInSessionSchema = sessionTokensSchema.shape({ profile: profileSchema });
export const refreshCredentialSchema = object({ userId: idField(), refreshToken: string().max(200).nullable() });

export const newPasswordField = string()
  .required(SHORT_PASSWORD_MESSAGE)
  .min(MIN_PASSWORD_LENGTH, SHORT_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters at most`);

/** People paste codes with the spaces and hyphens that the e-mail shows. */
const codeField = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '').toUpperCase() : value))
  .required('Enter the code from the e-mail')
  .max(40, 'Enter the code from the e-mail');

export const emailSchema = object({ email: emailField() });
export const codeSchema = object({ code: codeField });
export const signInSchema = emailSchema.shape({
  password: string().required('Enter your password').max(MAX_PASSWORD_LENGTH),
});

export const signUpSchema = emailSchema.shape({
  name: requiredTextField(120, 'Enter your name'),
  password: newPasswordField,
  organisationName: requiredTextField(120, 'Enter your service’s name'),
  serviceType: enumField(SERVICE_TYPES),
  timeZone: enumField(TIME_ZONES, 'Choose a time zone'),
});

export type SessionDevice = InferType<typeof sessionDeviceSchema>;
export type SessionTokens = InferType<typeof sessionTokensSchema>;
export type SignedInSession = InferType<typeof signedInSessionSchema>;
export type RefreshCredential = InferType<typeof refreshCredentialSchema>;
export type SignUpDetails = InferType<typeof signUpSchema>;

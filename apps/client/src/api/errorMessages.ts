import { ApiError, NetworkError } from '@childcare/core/api/errors.ts';
import { MEDIA_ERROR_MESSAGES } from '@childcare/core/media/mediaLimits.ts';
import { DEVICE_NOT_APPROVED_MESSAGE } from '@childcare/core/serviceDevices/serviceDevice.ts';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again.';

/** The user's words for each error code. */
const ERROR_MESSAGES: Record<string, string> = {
  ...MEDIA_ERROR_MESSAGES,
  conversation_read_only: 'This conversation is now read-only.',
  device_not_approved: DEVICE_NOT_APPROVED_MESSAGE,
  document_not_published: 'This document is no longer published.',
  document_status_conflict: 'Someone else has already moved this document on.',
  document_version_conflict: 'This was also changed on another device. Open it to check.',
  forbidden: 'You no longer have access to this.',
  form_already_answered: 'This form was already answered on another device.',
  form_changed: 'The questions have changed. Check your answers and send them again.',
  form_frozen: 'Someone has just answered, so the questions have to stay as they are.',
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_input: 'Some details need fixing.',
  invalid_text: 'The text has a character that can’t be saved. Retype any pasted part.',
  register_too_long: 'That’s too long for one PDF. Choose fewer dates, or export the CSV.',
  last_admin: 'Your organisation needs at least one admin.',
  network: 'Check your connection and try again.',
  not_archived: 'Archive this first.',
  not_found: 'This is no longer here.',
  portfolio_empty: 'There are no stories between those dates.',
  portfolio_outdated: 'A story or photo has changed since this was made. Make the portfolio again.',
  notice_scope_frozen: 'This notice is already posted. Withdraw it to post it to someone else.',
  notice_withdrawn: 'This notice has been withdrawn.',
  publish_check_failed: 'It needs a child, a title and some text.',
  request_too_large: 'This is too long to save. Shorten it and try again.',
  session_ended: 'Sign in again to continue.',
  sign_up_disabled: 'New organisations can’t be created here.',
  subscription_inactive: "Your service's subscription is inactive",
  subscription_not_canceled: 'Cancel your subscription in Billing first.',
  timeout: 'That took too long. Try again.',
  too_many_attempts: 'Too many tries. Wait 15 minutes and try again.',
};

export function getErrorCodeMessage(errorCode: string): string {
  return ERROR_MESSAGES[errorCode] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return getErrorCodeMessage('network');
  }
  if (error instanceof ApiError) {
    return Object.values(error.fieldErrors ?? {})[0] ?? getErrorCodeMessage(error.code);
  }
  return DEFAULT_MESSAGE;
}

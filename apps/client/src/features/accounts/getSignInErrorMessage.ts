import { ApiError } from '@childcare/core/api/errors.ts';
import { getErrorMessage } from '../../api/errorMessages';

export function getSignInErrorMessage(error: unknown): string {
  return error instanceof ApiError && error.status < 500 ? getErrorMessage(error) : "Can't sign in, try again";
}

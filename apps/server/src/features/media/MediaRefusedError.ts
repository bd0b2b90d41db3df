import { ApiError } from '@childcare/core/api/errors.ts';
import type { MediaErrorCode } from '@childcare/core/media/mediaLimits.ts';

/** The uploaded bytes break a limit or cannot be decoded. Sending them again cannot succeed. */
export class MediaRefusedError extends ApiError {
  constructor(code: MediaErrorCode, message: string) {
    super(code.endsWith('_too_large') ? 413 : 400, { code, message });
  }
}

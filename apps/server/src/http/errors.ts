import { ApiError } from '@childcare/core/api/errors.ts';

export class InvalidInputError extends ApiError {
  constructor(code: string, message: string, fieldErrors?: Record<string, string>) {
    super(400, { code, message, fieldErrors });
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(code: string, message: string) {
    super(401, { code, message });
  }
}

/** The resource is in the caller's organisation, but the caller may not use it. */
export class ForbiddenError extends ApiError {
  constructor(message: string, code = 'forbidden') {
    super(403, { code, message });
  }
}

/** The resource is absent or in another organisation. */
export class NotFoundError extends ApiError {
  constructor(parameterName: string, id: string) {
    super(404, { code: 'not_found', message: `${parameterName} ${id} does not exist` });
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, { code, message });
  }
}

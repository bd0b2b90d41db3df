export interface ErrorBody {
  code: string;
  message: string;
  /** Messages in the user's words, by input path. */
  fieldErrors?: Record<string, string>;
}

/** An error response. `code` is stable, `message` is technical, and the client maps `code` to the user's words. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string> | undefined;

  constructor(status: number, { code, message, fieldErrors }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** No response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {}

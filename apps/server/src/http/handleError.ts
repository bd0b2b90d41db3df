import { ApiError } from '@childcare/core/api/errors.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function mapError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, { code: 'not_found', message: `a referenced row does not exist (${error.constraint})` });
  }
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new ApiError(409, { code: 'duplicate', message: `the row already exists (${error.constraint})` });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'request_too_large' : 'invalid_request';
    return new ApiError(error.statusCode, { code, message: error.message });
  }
  return new ApiError(500, { code: 'internal_error', message: 'the server failed to handle the request' });
}

/** The parts of an error that are safe to log. Messages of database and mail errors can quote users' data. */
export function getLoggableError(error: Error & { code?: unknown }): object {
  const frames = error.stack?.split('\n').filter((line) => line.trimStart().startsWith('at '));
  return { errorName: error.name, errorCode: error.code, frames };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, fieldErrors } = mapError(error);
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, ...getLoggableError(error) }, 'request failed');
  }
  return reply.status(status).type('application/json').send({ code, message, fieldErrors });
}

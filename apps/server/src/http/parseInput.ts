import { hasJsonBody } from '@childcare/core/api/client.ts';
import type { Route } from '@childcare/core/api/route.ts';
import type { FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { InvalidInputError } from './errors.ts';

const MAX_JSON_DEPTH = 64;

/** Refuses values that PostgreSQL cannot store, and keys that make yup's cast throw. */
function assertStorable(value: unknown, depth: number): void {
  if (depth > MAX_JSON_DEPTH) {
    throw new InvalidInputError('invalid_input', `input is nested deeper than ${MAX_JSON_DEPTH} levels`);
  }
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new InvalidInputError('invalid_text', 'a string contains NUL or an unpaired surrogate');
  }
  if (typeof value !== 'object' || value === null) {
    return;
  }
  for (const [key, item] of Object.entries(value)) {
    if (key in Object.prototype) {
      throw new InvalidInputError('invalid_input', `key ${key} is reserved`);
    }
    assertStorable(key, depth);
    assertStorable(item, depth + 1);
  }
}

export function parseInput(route: Route, request: FastifyRequest): unknown {
  const values = { ...((hasJsonBody(route) ? request.body : request.query) as object), ...(request.params as object) };
  assertStorable(values, 0);
  try {
    return route.input.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      // Transforms such as trim() throw a TypeError for a value of another type.
      throw new InvalidInputError('invalid_input', 'a field has the wrong type');
    }
    const fieldErrors = Object.fromEntries(error.inner.toReversed().map(({ path, message }) => [path, message]));
    throw new InvalidInputError('invalid_input', `invalid fields: ${Object.keys(fieldErrors).join(', ')}`, fieldErrors);
  }
}

import type { AnyObjectSchema, Schema } from 'yup';

export const ROLES = ['admin', 'educator', 'parent'] as const;
export const STAFF_ROLES = ['admin', 'educator'] as const;
export const ADMIN_ROLES = ['admin'] as const;
export const PARENT_ROLES = ['parent'] as const;
export type Role = (typeof ROLES)[number];

export const MUTATION_ID_HEADER = 'x-mutation-id';
export const SERVER_TIME_HEADER = 'x-server-time';

export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** `public` routes take no access token. */
  roles: 'public' | readonly Role[];
  /** Path parameters, plus the query string (GET, DELETE, uploads) or the JSON body (POST, PUT). */
  input: AnyObjectSchema;
  /** `file` responses are bytes instead of JSON. */
  output: Schema | 'file';
  /** The request body is a stream of bytes instead of JSON. */
  isUpload?: true;
  /** The handler opens its own transaction, so that a refusal can still store something. It takes no mutationId. */
  ownsTransaction?: true;
  /** The route carries children's images, so staff need a device that an enforced register approves. */
  carriesImages?: true;
  /** The route works in every subscription state. */
  ignoresSubscription?: true;
}

export type RouteTable = Record<string, Route>;

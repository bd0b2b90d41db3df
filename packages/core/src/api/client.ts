import { ApiError, NetworkError, type ErrorBody } from './errors.ts';
import { MUTATION_ID_HEADER, type Route } from './route.ts';
import { routeNames, routes, type RouteInput, type RouteName, type RouteOutput } from './routes.ts';

export interface CallOptions {
  /** Makes a write idempotent: the server applies each `mutationId` once and repeats its response. */
  mutationId?: string;
}

export interface HttpRequest {
  method: Route['method'];
  /** The path and query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export type SendRequest = (request: HttpRequest, route: Route) => Promise<Response>;

export type CallRoute = <Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  options?: CallOptions,
) => Promise<RouteOutput<Name>>;

export type ApiClient = { call: CallRoute } & {
  [Name in RouteName]: (input: RouteInput<Name>, options?: CallOptions) => Promise<RouteOutput<Name>>;
};

export function hasJsonBody(route: Route): boolean {
  return (route.method === 'POST' || route.method === 'PUT') && !route.isUpload;
}

export function getPathParameterNames(route: Route): string[] {
  return route.path.match(/(?<=:)\w+/g) ?? [];
}

export function buildRequest(route: Route, input: object, { mutationId }: CallOptions = {}): HttpRequest {
  const values = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values.get(name))));
  getPathParameterNames(route).forEach((name) => values.delete(name));
  const headers: Record<string, string> = mutationId ? { [MUTATION_ID_HEADER]: mutationId } : {};

  if (hasJsonBody(route)) {
    const body = JSON.stringify(Object.fromEntries(values));
    return { method: route.method, path, headers: { ...headers, 'content-type': 'application/json' }, body };
  }
  const query = [...values].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { method: route.method, path: query ? `${path}?${query}` : path, headers };
}

/** Returns the JSON body of a response, or throws its error. */
export function parseResponse(status: number, bodyText: string): unknown {
  let body: unknown;
  try {
    body = JSON.parse(bodyText);
  } catch (cause) {
    // A Wi-Fi login page or a proxy answered instead of the API.
    throw new NetworkError(`response with status ${status} is not JSON`, { cause });
  }
  if (status >= 400) {
    throw new ApiError(status, body as ErrorBody);
  }
  return body;
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  async function call(routeName: RouteName, input: object, options?: CallOptions): Promise<unknown> {
    const route: Route = routes[routeName];
    const response = await sendRequest(buildRequest(route, input, options), route);
    if (route.output === 'file' && response.ok) {
      return response;
    }
    const bodyText = await response.text().catch((cause: unknown) => {
      throw new NetworkError(`response body of ${routeName} was interrupted`, { cause });
    });
    return parseResponse(response.status, bodyText);
  }

  const methods = routeNames.map((name) => [
    name,
    (input: object, options?: CallOptions) => call(name, input, options),
  ]);
  return { call, ...Object.fromEntries(methods) } as ApiClient;
}

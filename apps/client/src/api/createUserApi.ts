import { buildRequest, createApiClient, parseResponse, type ApiClient } from '@childcare/core/api/client.ts';
import { NetworkError } from '@childcare/core/api/errors.ts';
import { routes, type RouteName } from '@childcare/core/api/routes.ts';
import type { Device } from '../device/device';
import type { Connection } from './connection';
import type { Sessions } from './sessions';

const FILE_TIMEOUT_MS = 120_000;

export interface UserApi extends ApiClient {
  upload(
    routeName: RouteName,
    input: object,
    filePath: string,
    onProgress: (fraction: number) => void,
  ): Promise<unknown>;
}

interface UserApiDependencies {
  device: Device;
  connection: Connection;
  sessions: Sessions;
  /** Called on a 402 or 403, which means that the stored profile is out of date. */
  onAccessChanged(): void;
}

/** The typed client that always sends `userId`'s token, whoever is using the device. */
export function createUserApi(
  userId: string,
  { device, connection, sessions, onAccessChanged }: UserApiDependencies,
): UserApi {
  async function sendAuthorised<Result extends { status: number }>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await sessions.getAccessToken(userId);
    let response = await send({ authorization: `Bearer ${accessToken}` });
    if (response.status === 401) {
      response = await send({ authorization: `Bearer ${await sessions.getAccessToken(userId, accessToken)}` });
    }
    if (response.status === 402 || response.status === 403) {
      onAccessChanged();
    }
    return response;
  }

  const client = createApiClient((request, route) =>
    sendAuthorised((headers) =>
      connection.send(
        { ...request, headers: { ...request.headers, ...headers } },
        route.output === 'file' ? FILE_TIMEOUT_MS : undefined,
      ),
    ),
  );

  return {
    ...client,
    async upload(routeName, input, filePath, onProgress) {
      const url = device.apiUrl + buildRequest(routes[routeName], input).path;
      const { status, body } = await sendAuthorised((headers) =>
        device.files
          .upload(filePath, { url, headers: { ...headers, 'content-type': 'application/octet-stream' }, onProgress })
          .catch((cause: unknown) => {
            throw new NetworkError(`upload to ${routeName} got no response`, { cause });
          }),
      );
      return parseResponse(status, body);
    },
  };
}

import {
  buildRequest,
  createApiClient,
  parseResponse,
  type ApiClient,
  type HttpRequest,
} from '@childcare/core/api/client.ts';
import { routes } from '@childcare/core/api/routes.ts';
import { addCalendarDays, getCalendarDate, getInstant } from '@childcare/core/dates/calendarDate.ts';
import { createAccessToken } from '@childcare/server/access/accessToken.ts';
import { createContext, type Context } from '@childcare/server/context.ts';
import { createServer, type ServerOptions } from '@childcare/server/createServer.ts';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'node:crypto';
import { systemClock } from 'pg-boss';
import { createFakePushSender } from '../fakePushSender.ts';

export const DEMO_TIME_ZONE = 'Australia/Sydney';
const MAX_TIMER_DELAY_MS = 60_000;
const DEVICE_NAME = 'Demo data';

/** Writes demo data through the real routes, at a time that the caller sets. */
export interface DemoContext {
  /** The real time at which seeding began. */
  startedAt: Date;
  getServerContext(): Context;
  /** Today for 0, otherwise the date that many weekdays earlier. */
  getWorkday(workdaysAgo: number): string;
  /** Sets the server's clock to `time` on `date`, or to the present if that is earlier. */
  setTime(date: string, time: string): void;
  /** Records the id of a person or room. Children go by the name that stories use. */
  setId(name: string, id: string): void;
  getId(name: string): string;
  getApi(userName: string): ApiClient;
  uploadMedia(userName: string, mediaId: string, bytes: Buffer): Promise<void>;
  close(): Promise<void>;
}

export async function createDemoContext(options: ServerOptions): Promise<DemoContext> {
  const startedAt = new Date(options.clock.now());
  let currentTime = startedAt.getTime();
  const { app, dependencies } = await createServer({
    ...options,
    clock: {
      ...systemClock,
      now: () => currentTime,
      // The job queue derives delays from `now`, and a jump back of several weeks would overflow a timer.
      setTimeout: (callback, delayMs) => systemClock.setTimeout(callback, Math.min(delayMs, MAX_TIMER_DELAY_MS)),
    },
    mailer: { send: async () => {} },
    pushSender: createFakePushSender(),
  });
  const { database } = dependencies;
  const idsByName = new Map<string, string>();
  const sessionsByUserId = new Map<string, Promise<{ id: string; userId: string }>>();

  function getId(name: string): string {
    const id = idsByName.get(name);
    if (id === undefined) {
      throw new Error(`name ${name} is not in the demo data`);
    }
    return id;
  }

  function insertSession(userId: string): Promise<{ id: string; userId: string }> {
    const orgId = database.selectFrom('appUser').select('orgId').where('id', '=', userId);
    const values = {
      id: randomUUID(),
      orgId,
      userId,
      deviceId: randomUUID(),
      deviceName: DEVICE_NAME,
      refreshTokenHash: randomUUID(),
    };
    return database
      .insertInto('session')
      .values({ ...values, createdAt: startedAt, refreshedAt: startedAt })
      .returning(['id', 'userId'])
      .executeTakeFirstOrThrow();
  }

  async function sendRequest(
    userName: string,
    { method, path, headers }: HttpRequest,
    payload?: string | Buffer,
  ): Promise<Response> {
    const userId = getId(userName);
    const session = sessionsByUserId.get(userId) ?? insertSession(userId);
    sessionsByUserId.set(userId, session);
    const authorization = `Bearer ${await createAccessToken(createContext(dependencies), await session)}`;
    const response = await app.inject({ method, url: path, headers: { ...headers, authorization }, payload });
    return new Response(response.body, { status: response.statusCode });
  }

  return {
    startedAt,
    getId,
    setId: (name, id) => void idsByName.set(name, id),
    getServerContext: () => createContext(dependencies),
    getApi: (userName) => createApiClient((request) => sendRequest(userName, request, request.body)),
    getWorkday(workdaysAgo) {
      let date = getCalendarDate(startedAt, DEMO_TIME_ZONE);
      for (let remainingCount = workdaysAgo; remainingCount > 0; remainingCount -= isWeekend(parseISO(date)) ? 0 : 1) {
        date = addCalendarDays(date, -1);
      }
      return date;
    },
    setTime(date, time) {
      currentTime = Math.min(getInstant(date, time, DEMO_TIME_ZONE).getTime(), startedAt.getTime());
    },
    async uploadMedia(userName, mediaId, bytes) {
      const request = {
        ...buildRequest(routes.uploadMedia, { mediaId }),
        headers: { 'content-type': 'application/octet-stream' },
      };
      const response = await sendRequest(userName, request, bytes);
      parseResponse(response.status, await response.text());
    },
    async close() {
      await dependencies.jobQueue.drain();
      await database.deleteFrom('session').where('deviceName', '=', DEVICE_NAME).execute();
      await app.close();
    },
  };
}

import { buildRequest, createApiClient, parseResponse } from '@childcare/core/api/client.ts';
import { routes } from '@childcare/core/api/routes.ts';
import { createAccessToken } from '@childcare/server/access/accessToken.ts';
import { createContext } from '@childcare/server/context.ts';
import { createServer } from '@childcare/server/createServer.ts';
import { createDatabase } from '@childcare/server/database/database.ts';
import { createSmtpMailer } from '@childcare/server/providers/mailer.ts';
import { createDiskMediaStorage } from '@childcare/server/providers/mediaStorage.ts';
import { hash } from '@node-rs/argon2';
import assert from 'node:assert';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TestClock } from 'pg-boss';
import { createFakeBilling } from '../../dev/fakeBilling.ts';
import { createFakePushSender } from '../../dev/fakePushSender.ts';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { TEST_PASSWORD } from './factories/people.ts';
import { createTestDatabase } from './testDatabase.ts';

/** Fails a test whose response has a field that the contract lacks, or lacks one that the contract has. */
async function assertMatchesContract(route, response) {
  if (response.ok && route.output !== 'file') {
    const body = await response.clone().json();
    const contractFields = route.output.validateSync(body, { stripUnknown: true });
    assert.deepEqual(body, contractFields, `response of ${route.path} differs from its output schema`);
  }
}

/** The real server on a loopback port, with its own database, SMTP inbox, media directory and a manual clock. */
export async function startTestServer({ clock = new TestClock(Date.now()), ...serverOptions } = {}) {
  const { databaseUrl, drop } = await createTestDatabase();
  const database = createDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'childcare-media-'));
  const mails = [];
  const inbox = await startSmtpInbox((mail) => mails.push(mail));
  const billingProvider = createFakeBilling(clock);
  const options = {
    database,
    databaseUrl,
    clock,
    mailer: createSmtpMailer(inbox.smtpUrl, 'service@example.com'),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    pushSender: createFakePushSender(),
    billingProvider,
    settings: {
      signingSecret: randomUUID(),
      webAppUrl: 'http://localhost/app',
      allowedOrigins: [],
      allowsSignUp: true,
    },
    ...serverOptions,
  };
  const { app, dependencies } = await createServer(options);
  billingProvider.attach({ app, dependencies });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const sessionsByUserId = new Map();

  async function insertSession(user) {
    const now = new Date(clock.now());
    const session = { id: randomUUID(), orgId: user.orgId, userId: user.id, deviceId: randomUUID() };
    await database
      .insertInto('session')
      .values({ ...session, deviceName: 'Test', refreshTokenHash: randomUUID(), createdAt: now, refreshedAt: now })
      .execute();
    return session;
  }

  async function getAccessToken(user) {
    if (!sessionsByUserId.has(user.id)) {
      sessionsByUserId.set(user.id, insertSession(user));
    }
    return createAccessToken(createContext(dependencies), await sessionsByUserId.get(user.id));
  }

  async function sendRequest(user, { path: requestPath, headers, ...request }) {
    const authorization = user && { authorization: `Bearer ${await getAccessToken(user)}` };
    return fetch(url + requestPath, { ...request, headers: { ...headers, ...authorization } });
  }

  return {
    url,
    database,
    databaseUrl,
    dependencies,
    mediaDirectory,
    mails,
    pushSender: options.pushSender,
    billingProvider,
    clock,
    passwordHash: await hash(TEST_PASSWORD),
    getAccessToken,
    sendRequest,
    getNow: () => new Date(clock.now()),
    advanceClock: (durationMs) => clock.setTime(clock.now() + durationMs),
    runJobs: () => dependencies.jobQueue.drain(),

    /** The typed client, as `user` or anonymous. */
    createApiClient: (user?) =>
      createApiClient(async (request, route) => {
        const response = await sendRequest(user, request);
        await assertMatchesContract(route, response);
        return response;
      }),

    async upload(user, routeName, input, body) {
      const request = buildRequest(routes[routeName], input);
      const response = await sendRequest(user, {
        ...request,
        headers: { 'content-type': 'application/octet-stream' },
        body,
      });
      return parseResponse(response.status, await response.text());
    },

    /** Starts a server process on the same database and media directory, with the real clock. It also takes jobs. */
    async startSecondaryServer() {
      const { settings, webAppDirectory } = options;
      const argument = JSON.stringify({
        databaseUrl,
        mediaDirectory,
        settings,
        webAppDirectory,
        smtpUrl: inbox.smtpUrl,
      });
      const child = fork(path.join(import.meta.dirname, 'secondaryServerProcess.ts'), [argument], { execArgv: [] });
      const exit = once(child, 'exit');
      const [secondaryUrl] = await once(child, 'message');
      return { url: secondaryUrl, stop: () => child.kill() && exit };
    },

    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await Promise.all([database.destroy(), inbox.close(), rm(mediaDirectory, { recursive: true })]);
      await drop();
    },
  };
}

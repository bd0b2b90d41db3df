import { createServer, type ServerOptions } from '@childcare/server/createServer.ts';
import { createDatabase } from '@childcare/server/database/database.ts';
import { createSmtpMailer } from '@childcare/server/providers/mailer.ts';
import { createDiskMediaStorage } from '@childcare/server/providers/mediaStorage.ts';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { systemClock } from 'pg-boss';
import { checkDatabaseExists, getDatabaseUrl, runOnDatabaseServer } from './databaseServer.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/demoPeople.ts';
import { seedDemo } from './demo/seedDemo.ts';
import { createFakeBilling } from './fakeBilling.ts';
import { createFakePushSender } from './fakePushSender.ts';
import { startSmtpInbox } from './smtpInbox.ts';

const API_PORT = 3000;
const EXPO_PORT = 8081;
const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
const STATE_PATH = path.join(DATA_DIRECTORY, 'dev.json');

/** Each checkout has its own database, because the media files that the rows refer to are in the checkout. */
interface DevState {
  databaseName: string;
  signingSecret: string;
  isSeeded: boolean;
}

async function writeState(state: DevState): Promise<void> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(STATE_PATH, JSON.stringify(state));
}

/** Keeps a seeded database. A missing one, or one whose seeding was interrupted, is created afresh. */
async function prepareDatabase(): Promise<DevState> {
  const state: DevState = existsSync(STATE_PATH)
    ? (JSON.parse(await readFile(STATE_PATH, 'utf8')) as DevState)
    : {
        databaseName: `childcare_dev_${randomBytes(3).toString('hex')}`,
        signingSecret: randomBytes(32).toString('hex'),
        isSeeded: false,
      };
  return runOnDatabaseServer(async (client) => {
    if (state.isSeeded && (await checkDatabaseExists(client, state.databaseName))) {
      return state;
    }
    await writeState({ ...state, isSeeded: false });
    await rm(path.join(DATA_DIRECTORY, 'media'), { recursive: true, force: true });
    await client.query(`drop database if exists ${state.databaseName}`);
    await client.query(`create database ${state.databaseName}`);
    return { ...state, isSeeded: false };
  });
}

const state = await prepareDatabase();
const inbox = await startSmtpInbox(({ to, subject, text }) => console.log(`\n── E-mail to ${to}: ${subject}\n${text}`));
const databaseUrl = getDatabaseUrl(state.databaseName);
const billingProvider = createFakeBilling(systemClock);
const options: ServerOptions = {
  database: createDatabase(databaseUrl),
  databaseUrl,
  clock: systemClock,
  mailer: createSmtpMailer(inbox.smtpUrl, 'Childcare Documentation <no-reply@example.com>'),
  mediaStorage: createDiskMediaStorage(path.join(DATA_DIRECTORY, 'media')),
  pushSender: createFakePushSender(({ title, body }) => console.log(`\n── Push from ${title}: ${body}`)),
  billingProvider,
  settings: {
    signingSecret: state.signingSecret,
    webAppUrl: `http://localhost:${EXPO_PORT}/app`,
    allowedOrigins: [`http://localhost:${EXPO_PORT}`, `http://127.0.0.1:${EXPO_PORT}`],
    allowsSignUp: true,
  },
};

if (!state.isSeeded) {
  console.log('Creating the demo centre…');
  await seedDemo(options);
  await writeState({ ...state, isSeeded: true });
}

const server = await createServer(options);
const { app } = server;
billingProvider.attach(server);
// All interfaces, so that a phone on the same network can reach the API.
await app.listen({ host: '0.0.0.0', port: API_PORT });

console.log(`
App      http://localhost:${EXPO_PORT}
API      http://localhost:${API_PORT}  (contract at /openapi.json)
Logins   ${Object.values(DEMO_LOGINS).join(', ')}
Password ${DEMO_PASSWORD}
E-mails and push notifications are printed here.
`);

const expo = spawn(
  process.execPath,
  [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--port', String(EXPO_PORT)],
  {
    cwd: path.join(ROOT_DIRECTORY, 'apps/client'),
    stdio: 'inherit',
    // Expo then needs neither an account nor its own servers.
    env: { EXPO_OFFLINE: '1', ...process.env },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expo.kill(signal));
}
expo.on('exit', (exitCode) => void app.close().finally(() => process.exit(exitCode ?? 0)));

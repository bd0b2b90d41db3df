// The entry point of `startSecondaryServer`. It sends its URL to the parent process, and ends with it.
import { createServer } from '@childcare/server/createServer.ts';
import { createDatabase } from '@childcare/server/database/database.ts';
import { createSmtpMailer } from '@childcare/server/providers/mailer.ts';
import { createDiskMediaStorage } from '@childcare/server/providers/mediaStorage.ts';
import { systemClock } from 'pg-boss';
import { createFakeBilling } from '../../dev/fakeBilling.ts';
import { createFakePushSender } from '../../dev/fakePushSender.ts';

const { smtpUrl, mediaDirectory, ...options } = JSON.parse(process.argv[2]);
const { app } = await createServer({
  ...options,
  clock: systemClock,
  database: createDatabase(options.databaseUrl),
  mailer: createSmtpMailer(smtpUrl, 'service@example.com'),
  mediaStorage: createDiskMediaStorage(mediaDirectory),
  pushSender: createFakePushSender(),
  billingProvider: createFakeBilling(systemClock),
});
process.on('disconnect', () => process.exit());
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));

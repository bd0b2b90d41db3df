import path from 'node:path';
import { systemClock } from 'pg-boss';
import { ValidationError } from 'yup';
import { createServer } from './createServer.ts';
import { createDatabase } from './database/database.ts';
import type { BillingProvider } from './providers/billingProvider.ts';
import { createExpoPushSender } from './providers/createExpoPushSender.ts';
import { createInvoiceBillingProvider } from './providers/invoiceBillingProvider.ts';
import { createSmtpMailer } from './providers/mailer.ts';
import { createDiskMediaStorage } from './providers/mediaStorage.ts';
import { createStripeBillingProvider } from './providers/stripeBillingProvider.ts';
import { readConfiguration, type Configuration } from './readConfiguration.ts';

function readConfigurationOrExit(): Configuration {
  try {
    return readConfiguration(process.env);
  } catch (error) {
    console.error(ValidationError.isError(error) ? error.errors.join('\n') : error);
    process.exit(1);
  }
}

function createBillingProvider(configuration: Configuration): BillingProvider {
  if (configuration.BILLING_PROVIDER === 'invoice') {
    return createInvoiceBillingProvider(configuration.INVOICE_PAYMENT_DETAILS);
  }
  return createStripeBillingProvider({
    secretKey: configuration.STRIPE_SECRET_KEY,
    webhookSecret: configuration.STRIPE_WEBHOOK_SECRET,
    priceId: configuration.STRIPE_PRICE_ID,
    returnUrl: `${configuration.PUBLIC_URL}/app/settings/billing`,
    clock: systemClock,
  });
}

const configuration = readConfigurationOrExit();
const database = createDatabase(configuration.DATABASE_URL);
const { app } = await createServer({
  database,
  databaseUrl: configuration.DATABASE_URL,
  clock: systemClock,
  mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  mediaStorage: createDiskMediaStorage(configuration.MEDIA_DIRECTORY),
  pushSender: createExpoPushSender({
    accessToken: configuration.EXPO_ACCESS_TOKEN,
    onError: (errorCode) => console.error(`Push failed with errorCode ${errorCode}`),
  }),
  billingProvider: createBillingProvider(configuration),
  webAppDirectory: path.join(import.meta.dirname, '../../client/dist'),
  settings: {
    signingSecret: configuration.SIGNING_SECRET,
    webAppUrl: `${configuration.PUBLIC_URL}/app`,
    allowedOrigins: [],
    allowsSignUp: configuration.ALLOW_SIGN_UP,
  },
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close().then(() => database.destroy()));
}
console.log(`Listening on ${await app.listen({ host: configuration.HOST, port: configuration.PORT })}`);

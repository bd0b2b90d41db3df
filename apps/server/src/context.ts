import type { Clock } from 'pg-boss';
import type { Database } from './database/database.ts';
import type { JobQueue } from './jobs/jobQueue.ts';
import type { BillingProvider } from './providers/billingProvider.ts';
import type { Mailer } from './providers/mailer.ts';
import type { MediaStorage } from './providers/mediaStorage.ts';
import type { PushSender } from './providers/pushSender.ts';

export interface ServerSettings {
  /** Signs access tokens, refresh tokens and media links. The same on every process. */
  signingSecret: string;
  /** The address of the web app, used for links in e-mails. */
  webAppUrl: string;
  /** Origins, besides the API's own, that may call it from a browser. */
  allowedOrigins: string[];
  allowsSignUp: boolean;
}

export interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushSender: PushSender;
  billingProvider: BillingProvider;
  jobQueue: JobQueue;
  settings: ServerSettings;
}

/** What one request or job runs with. `now` is read once, at its start. */
export interface Context extends Dependencies {
  now: Date;
}

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, now: new Date(dependencies.clock.now()) };
}

import type { FastifyBaseLogger } from 'fastify';
import { fromKysely, PgBoss, type Clock } from 'pg-boss';
import { createContext, type Context, type Dependencies } from '../context.ts';
import type { Database } from '../database/database.ts';
import { getLoggableError } from '../http/handleError.ts';

/** A job can run more than once, so `run` is idempotent. `data` is stored: it holds ids and no secrets. */
export interface Job<Data extends object> {
  name: string;
  run(context: Context, data: Data): Promise<void>;
}

export interface JobQueue {
  /** Pass the current transaction as `database`, so that the job exists only if the write commits. */
  enqueue<Data extends object>(database: Database, job: Job<Data>, data: Data, startAfter?: Date): Promise<void>;
  start(jobs: Job<never>[], dependencies: Dependencies): Promise<void>;
  /** Resolves when no job is ready to run. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

// The delay doubles from 2 seconds to 15 minutes; 105 retries span 24 hours.
const QUEUE_OPTIONS = { retryLimit: 105, retryDelay: 2, retryBackoff: true, retryDelayMax: 900, notify: true };

export function createJobQueue(databaseUrl: string, clock: Clock, logger: FastifyBaseLogger): JobQueue {
  const boss = new PgBoss({ connectionString: databaseUrl, clock, max: 3, useListenNotify: true });
  boss.on('error', (error) => logger.error(getLoggableError(error), 'job queue failed'));

  return {
    // Without startAfter, the insert would read the database's clock instead of the injected one.
    async enqueue(database, job, data, startAfter = new Date(clock.now())) {
      await boss.send(job.name, data, { db: fromKysely(database), startAfter });
    },
    async start(jobs, dependencies) {
      await boss.start();
      for (const job of jobs) {
        await boss.createQueue(job.name, QUEUE_OPTIONS);
        await boss.work<never>(job.name, async (batch) => {
          for (const { data } of batch) {
            await job.run(createContext(dependencies), data).catch((error: Error) => {
              logger.error({ jobName: job.name, ...getLoggableError(error) }, 'job failed');
              throw error;
            });
          }
        });
      }
    },
    async drain() {
      await boss.drain();
    },
    stop: () => boss.stop(),
  };
}

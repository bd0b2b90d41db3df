import { ApiError } from '@childcare/core/api/errors.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';

// Limits are per address, because a whole centre shares one IP address.
const LIMITS = {
  password: { maxAttemptCount: 10, windowMs: 15 * 60 * 1000 },
  email_code: { maxAttemptCount: 5, windowMs: 15 * 60 * 1000 },
};

type LimitedAction = keyof typeof LIMITS;

/** Counts the attempt before it is made, so that concurrent attempts cannot pass the limit. */
export async function requireAttempt({ database, now }: Context, action: LimitedAction, email: string): Promise<void> {
  const { maxAttemptCount, windowMs } = LIMITS[action];
  const isWindowOver = sql`rate_limit.expires_at <= ${now}`;
  const { attemptCount } = await database
    .insertInto('rateLimit')
    .values({ email, action, attemptCount: 1, expiresAt: new Date(now.getTime() + windowMs) })
    .onConflict((conflict) =>
      conflict.columns(['email', 'action']).doUpdateSet({
        attemptCount: sql`case when ${isWindowOver} then 1 else rate_limit.attempt_count + 1 end`,
        expiresAt: sql`case when ${isWindowOver} then excluded.expires_at else rate_limit.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttemptCount) {
    throw new ApiError(429, {
      code: 'too_many_attempts',
      message: `action ${action} exceeded ${maxAttemptCount} attempts`,
    });
  }
}

export async function resetAttempts({ database }: Context, action: LimitedAction, email: string): Promise<void> {
  await database
    .deleteFrom('rateLimit')
    .where((eb) => eb.and({ email, action }))
    .execute();
}

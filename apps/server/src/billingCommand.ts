// The operator's command for the invoice provider.
import { isCalendarDate } from '@childcare/core/api/fields.ts';
import { addCalendarDays, getInstant } from '@childcare/core/dates/calendarDate.ts';
import { sql } from 'kysely';
import { createDatabase, type Database } from './database/database.ts';
import { applySubscriptionEvent } from './features/subscription/applySubscriptionEvent.ts';

const USAGE = `Usage, with DATABASE_URL set:
  npm run billing -- list
  npm run billing -- paid REFERENCE PAID_UNTIL    PAID_UNTIL is the last paid day, as 2028-06-30
  npm run billing -- overdue REFERENCE
  npm run billing -- cancel REFERENCE`;

const STATUSES_BY_COMMAND = new Map([
  ['paid', 'active'],
  ['overdue', 'past_due'],
  ['cancel', 'canceled'],
] as const);

async function runCommand(database: Database, [command = '', reference = '', paidUntil = '']: string[]): Promise<void> {
  const referenceColumn = sql<string>`upper(left(id::text, 8))`;
  const query = database
    .selectFrom('organisation')
    .select([referenceColumn.as('reference'), 'name', 'subscriptionStatus', 'subscriptionRenewsAt']);
  if (command === 'list') {
    return console.table(await query.orderBy('subscriptionRenewsAt').execute());
  }
  const status = STATUSES_BY_COMMAND.get(command as 'paid');
  if (!status || (status === 'active' && !isCalendarDate(paidUntil))) {
    throw new Error(USAGE);
  }
  const matchingQuery = query.where(referenceColumn, '=', reference.toUpperCase());
  const [organisation, ...otherMatches] = await matchingQuery.select('id').execute();
  if (!organisation || otherMatches.length > 0) {
    throw new Error(`REFERENCE ${reference} matches ${organisation ? 'several organisations' : 'no organisation'}`);
  }
  const renewsAt =
    status === 'active'
      ? getInstant(addCalendarDays(paidUntil, 1), '00:00', 'Australia/Perth')
      : organisation.subscriptionRenewsAt;
  await applySubscriptionEvent(database, {
    orgId: organisation.id,
    billingReference: null,
    status,
    renewsAt,
    occurredAt: new Date(),
  });
  console.table(await matchingQuery.execute());
}

if (!process.env.DATABASE_URL) {
  console.error(USAGE);
  process.exit(1);
}
const database = createDatabase(process.env.DATABASE_URL);
await runCommand(database, process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
await database.destroy();

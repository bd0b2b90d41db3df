import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../database/database.ts';

export type StoredForm = Selectable<Tables['form']>;

/** Makes other edits, reminders and submissions of the form wait until the transaction ends. */
export function lockForm(database: Database, formId: string): Promise<StoredForm | undefined> {
  return database.selectFrom('form').selectAll().where('id', '=', formId).forNoKeyUpdate().executeTakeFirst();
}

export async function hasAnswers(database: Database, formId: string): Promise<boolean> {
  const assignment = await database
    .selectFrom('formAssignment')
    .select('id')
    .where('formId', '=', formId)
    .where('status', '=', 'submitted')
    .limit(1)
    .executeTakeFirst();
  return assignment !== undefined;
}

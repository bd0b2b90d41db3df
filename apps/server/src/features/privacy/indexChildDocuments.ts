import type { ChildName } from '@childcare/core/people/child.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { indexDocument } from './indexDocument.ts';

/** A corrected or added name may already be in published text, where other families' searches would match it. */
export const indexChildDocumentsJob: Job<{ childId: string }> = {
  name: 'index-child-documents',
  async run({ database }, { childId }) {
    const tags = await database
      .selectFrom('documentChild')
      .select('docId')
      .where('childId', '=', childId)
      .where('publishedAt', 'is not', null)
      .execute();
    for (const { docId } of tags) {
      await database.transaction().execute(async (transaction) => {
        await transaction.selectFrom('document').select('id').where('id', '=', docId).forNoKeyUpdate().execute();
        await indexDocument({ database: transaction }, docId);
      });
    }
  },
};

/** Call it in the transaction that saves `name`, before the save. */
export async function enqueueIndexingIfRenamed(
  { database, jobQueue }: Context,
  childId: string,
  name: ChildName,
): Promise<void> {
  const stored = await database
    .selectFrom('child')
    .select(['firstName', 'lastName', 'preferredName'])
    .where('id', '=', childId)
    .executeTakeFirst();
  if (stored && (['firstName', 'lastName', 'preferredName'] as const).some((field) => stored[field] !== name[field])) {
    await jobQueue.enqueue(database, indexChildDocumentsJob, { childId });
  }
}

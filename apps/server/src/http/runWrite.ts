import { idField } from '@childcare/core/api/fields.ts';
import { InvalidInputError } from './errors.ts';
import type { ActorContext } from './handler.ts';

const mutationIdSchema = idField();

/** Runs `write` in one transaction. A repeated `mutationId` returns the first response and has no effect. */
export async function runWrite(
  context: ActorContext,
  mutationId: string | string[] | undefined,
  write: (context: ActorContext) => Promise<unknown>,
): Promise<unknown> {
  if (mutationId !== undefined && (typeof mutationId !== 'string' || !mutationIdSchema.isValidSync(mutationId))) {
    throw new InvalidInputError('invalid_input', 'mutationId is not a UUID');
  }
  const { orgId, userId } = context.actor;

  return context.database.transaction().execute(async (database) => {
    if (mutationId === undefined) {
      return write({ ...context, database });
    }
    // A concurrent repeat waits on this insert until the first transaction ends.
    const insertedRow = await database
      .insertInto('mutation')
      .values({ orgId, userId, id: mutationId, createdAt: context.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) {
      const firstMutation = await database
        .selectFrom('mutation')
        .select('response')
        .where((eb) => eb.and({ userId, id: mutationId }))
        .executeTakeFirstOrThrow();
      return firstMutation.response;
    }
    const response = await write({ ...context, database });
    await database
      .updateTable('mutation')
      .set({ response: JSON.stringify(response) })
      .where((eb) => eb.and({ userId, id: mutationId }))
      .execute();
    return response;
  });
}

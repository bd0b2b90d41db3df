import { isAnyOf } from '../../access/predicate.ts';
import type { Job } from '../../jobs/jobQueue.ts';

export const deleteOrganisationJob: Job<{ orgId: string }> = {
  name: 'deleteOrganisation',
  async run({ database, mediaStorage }, { orgId }) {
    await database.transaction().execute(async (transaction) => {
      const users = await transaction.selectFrom('appUser').select('accountId').where('orgId', '=', orgId).execute();
      // These refer to users and rooms without a cascade, so they go first.
      for (const tableName of ['document', 'child', 'form', 'notice', 'auditEvent'] as const) {
        await transaction.deleteFrom(tableName).where('orgId', '=', orgId).execute();
      }
      await transaction.deleteFrom('organisation').where('id', '=', orgId).execute();
      await transaction
        .deleteFrom('account')
        .where(
          isAnyOf(
            'id',
            users.map(({ accountId }) => accountId),
          ),
        )
        .where((eb) =>
          eb.not(eb.exists(eb.selectFrom('appUser').select('id').whereRef('accountId', '=', 'account.id'))),
        )
        .execute();
    });
    await mediaStorage.remove(`org/${orgId}`);
  },
};

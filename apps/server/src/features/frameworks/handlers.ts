import type { frameworkRoutes } from '@childcare/core/frameworks/routes.ts';
import { sql } from 'kysely';
import { InvalidInputError, NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { listFrameworks } from './listFrameworks.ts';

function requireUnusedCode(code: string, id: string, siblings: { id: string; code: string }[]): void {
  if (siblings.some((sibling) => sibling.code === code && sibling.id !== id)) {
    throw new InvalidInputError('invalid_input', 'code is not unique', { code: 'This code is already in use' });
  }
}

export const frameworkHandlers: Handlers<typeof frameworkRoutes> = {
  listFrameworks,

  async saveFramework({ database, actor: { orgId } }, { frameworkId, ...details }) {
    const siblings = await database.selectFrom('framework').select(['id', 'code']).where('orgId', '=', orgId).execute();
    requireUnusedCode(details.code, frameworkId, siblings);
    await database
      .insertInto('framework')
      .values({ id: frameworkId, orgId, sortIndex: siblings.length, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where('framework.orgId', '=', orgId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('frameworkId', frameworkId));
    return {};
  },

  async saveOutcome({ database, actor: { orgId } }, { frameworkId, outcomeId, parentOutcomeId, ...details }) {
    const siblings = await database
      .selectFrom('outcome')
      .select(['id', 'code', 'sortIndex'])
      .where((eb) => eb.and({ orgId, frameworkId }))
      .execute();
    if (parentOutcomeId !== null && !siblings.some((sibling) => sibling.id === parentOutcomeId)) {
      throw new NotFoundError('parentOutcomeId', parentOutcomeId);
    }
    requireUnusedCode(details.code, outcomeId, siblings);
    const sortIndex = Math.max(0, ...siblings.map((sibling) => sibling.sortIndex + 1));
    await database
      .insertInto('outcome')
      .values({ id: outcomeId, orgId, frameworkId, parentOutcomeId, sortIndex, ...details })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(details)
          .where('outcome.orgId', '=', orgId)
          .where('outcome.frameworkId', '=', frameworkId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('outcomeId', outcomeId));
    return {};
  },

  async removeOutcome(context, { outcomeId }) {
    const { database, actor } = context;
    const isInUse = sql<boolean>`exists (select from document_outcome where outcome_id = ${outcomeId})
      or exists (select from outcome where parent_outcome_id = ${outcomeId})`;
    const { archived } = await database
      .updateTable('outcome')
      .set({ archived: isInUse })
      .where((eb) => eb.and({ id: outcomeId, orgId: actor.orgId }))
      .returning('archived')
      .executeTakeFirstOrThrow(() => new NotFoundError('outcomeId', outcomeId));
    if (!archived) {
      await database.deleteFrom('outcome').where('id', '=', outcomeId).execute();
    }
    await recordAuditEvent(context, archived ? 'outcome.archived' : 'outcome.deleted', outcomeId);
    return { archived };
  },
};

import type { templateRoutes } from '@childcare/core/templates/routes.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';

export const templateHandlers: Handlers<typeof templateRoutes> = {
  async listTemplates({ database, actor }) {
    const templates = await database
      .selectFrom('template')
      .select(['id', 'name', 'docType', 'bodySkeleton', 'archived'])
      .where('orgId', '=', actor.orgId)
      .orderBy('name')
      .execute();
    return { templates };
  },

  async saveTemplate({ database, actor }, { templateId, ...details }) {
    const columns = { ...details, bodySkeleton: JSON.stringify(details.bodySkeleton) };
    await database
      .insertInto('template')
      .values({ id: templateId, orgId: actor.orgId, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns).where('template.orgId', '=', actor.orgId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('templateId', templateId));
    return {};
  },
};

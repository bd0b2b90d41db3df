import type { ownershipRoutes } from '@childcare/core/ownership/routes.ts';
import { randomUUID } from 'node:crypto';
import { requireSessionActor } from '../../access/actor.ts';
import { requireImageAccess } from '../../access/routePolicy.ts';
import { checkLink, signLink } from '../../access/signedLinks.ts';
import { ForbiddenError, NotFoundError, UnauthenticatedError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { deleteArchivedDocument, deleteChild, deleteOrganisation, getChildRetention } from './deletions.ts';
import { streamOrganisationExport } from './streamOrganisationExport.ts';

function getExportPath(exportId: string): string {
  return `/organisation/exports/${exportId}/file`;
}

export const ownershipHandlers: Handlers<typeof ownershipRoutes> = {
  deleteArchivedDocument,
  deleteChild,
  deleteOrganisation,
  getChildRetention,

  async startOrganisationExport(context) {
    const { orgId } = context.actor;
    const exportId = randomUUID();
    await context.database.insertInto('organisationExport').values({ id: exportId, orgId }).execute();
    await recordAuditEvent(context, 'organisation.exported', orgId);
    return { exportId, link: signLink(context, getExportPath(exportId)) };
  },

  getOrganisationExport: ({ database, actor }, { exportId }) =>
    database
      .selectFrom('organisationExport')
      .select(['status', 'completedCount', 'totalCount'])
      .where((eb) => eb.and({ id: exportId, orgId: actor.orgId }))
      .executeTakeFirstOrThrow(() => new NotFoundError('exportId', exportId)),

  async downloadOrganisationExport(context, { exportId, ...link }, { reply }) {
    if (checkLink(context, getExportPath(exportId), link) !== 'valid') {
      throw new UnauthenticatedError('invalid_link', 'the link is expired or its signature does not match');
    }
    const actor = await requireSessionActor(context, link.sessionId);
    if (actor.role !== 'admin') {
      throw new ForbiddenError(`role ${actor.role} may not export the organisation`);
    }
    requireImageAccess(actor);
    return streamOrganisationExport({ ...context, actor }, exportId, reply);
  },
};

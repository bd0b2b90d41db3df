import type { rosterRoutes } from '@childcare/core/roster/routes.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { insertChildren, inviteGuardians } from './applyImport.ts';
import { planImport } from './planImport.ts';
import { readTable } from './readTable.ts';

export const rosterHandlers: Handlers<typeof rosterRoutes> = {
  async previewRoster(context, input, { request }) {
    const { columns, newChildren, newRoomNames, skippedRows, errors } = await planImport(
      context,
      await readTable(request.raw),
      input,
    );
    const children = newChildren.map(({ firstName, lastName, birthDate, roomName, guardians }) => ({
      name: `${firstName} ${lastName}`.trim(),
      birthDate,
      roomName,
      guardianEmails: guardians.map(({ email }) => email),
    }));
    return { columns, newChildren: children, newRoomNames, skippedRows, errors };
  },

  async importRoster(outerContext, input, { request }) {
    const rows = await readTable(request.raw);
    return outerContext.database.transaction().execute(async (database) => {
      const context = { ...outerContext, database };
      // A concurrent import waits here, and then sees these children as existing.
      await database
        .selectFrom('organisation')
        .select('id')
        .where('id', '=', context.actor.orgId)
        .forNoKeyUpdate()
        .execute();
      const plan = await planImport(context, rows, input);
      if (plan.errors.length > 0) {
        throw new InvalidInputError('roster_has_errors', `the roster has ${plan.errors.length} errors`, {
          file: 'Nothing was imported, because some rows need fixing.',
        });
      }
      await insertChildren(context, input.serviceId, plan);
      const counts = {
        childCount: plan.newChildren.length,
        inviteCount: input.sendsInvites ? await inviteGuardians(context, plan) : 0,
      };
      await recordAuditEvent(context, 'roster.imported', input.serviceId, counts);
      return counts;
    });
  },
};

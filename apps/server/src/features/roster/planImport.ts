import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import type { RosterField } from '@childcare/core/roster/columns.ts';
import {
  getChildKey,
  getNameKey,
  readRoster,
  type Roster,
  type RosterChild,
} from '@childcare/core/roster/readRoster.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface ImportPlan extends Roster {
  newChildren: RosterChild[];
  newRoomNames: string[];
  /** The service's existing rooms, by the key of their name. */
  roomIdsByKey: Map<string, string>;
}

/** Compares the roster with the organisation. An existing child is left alone, so a removed guardian is never linked again. */
export async function planImport(
  { database, actor: { orgId }, now }: ActorContext,
  rows: string[][],
  { serviceId, fields }: { serviceId: string; fields?: string },
): Promise<ImportPlan> {
  const { timeZone } = await database
    .selectFrom('service')
    .select('timeZone')
    .where((eb) => eb.and({ id: serviceId, orgId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('serviceId', serviceId));
  const rooms = await database.selectFrom('room').select(['id', 'name']).where('serviceId', '=', serviceId).execute();
  const storedChildren = await database
    .selectFrom('child')
    .select(['firstName', 'lastName', 'birthDate'])
    .where('orgId', '=', orgId)
    .execute();
  const archivedParents = await database
    .selectFrom('appUser')
    .innerJoin('account', 'account.id', 'appUser.accountId')
    .select('email')
    .where((eb) => eb.and({ orgId, role: 'parent', archived: true }))
    .execute();

  const roster = readRoster(rows, getCalendarDate(now, timeZone), fields?.split(',') as RosterField[] | undefined);
  const storedKeys = new Set(storedChildren.map(getChildKey));
  const archivedEmails = new Set(archivedParents.map(({ email }) => email));
  const roomIdsByKey = new Map(rooms.map(({ id, name }) => [getNameKey(name), id]));
  const { existing = [], added = [] } = Object.groupBy(roster.children, (child) =>
    storedKeys.has(getChildKey(child)) ? 'existing' : 'added',
  );
  const newRooms = Map.groupBy(
    added.filter(({ roomName }) => !roomIdsByKey.has(getNameKey(roomName))),
    ({ roomName }) => getNameKey(roomName),
  );

  return {
    ...roster,
    roomIdsByKey,
    newChildren: added,
    newRoomNames: [...newRooms.values()].flatMap(([firstChild]) => firstChild?.roomName ?? []),
    skippedRows: [
      ...roster.skippedRows,
      ...existing.map(({ rowNumber, firstName, lastName }) => ({
        rowNumber,
        message: `${firstName} ${lastName} is already here.`,
      })),
    ],
    errors: [
      ...roster.errors,
      ...added.flatMap(({ rowNumber, guardians }) =>
        guardians
          .filter(({ email }) => archivedEmails.has(email))
          .map(({ email }) => ({ rowNumber, message: `${email} is archived. Restore them in People first.` })),
      ),
    ],
  };
}

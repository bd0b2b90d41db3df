import type { CareEntryInput } from '@childcare/core/care/careEntry.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { createRedactor } from '@childcare/core/privacy/createFamilyView.ts';
import { selectNameCandidates } from '@childcare/core/privacy/nameCandidates.ts';
import { listUnrestrictedGuardianIds } from '../../access/attendance.ts';
import { requireChildren } from '../../access/children.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { publishEvents } from '../../realtime/publishEvent.ts';
import { listServiceChildNames } from '../privacy/listServiceChildNames.ts';
import { getChildDetails } from './getChildDetails.ts';

async function createFamilyNote(
  { database, actor }: ActorContext,
  { childId, note }: CareEntryInput,
  roomId: string,
): Promise<string> {
  if (note === '') {
    return '';
  }
  const candidates = selectNameCandidates(await listServiceChildNames(database, actor.orgId, [roomId]), [childId]);
  return createRedactor({ familyChildIds: [childId], candidates }, [])(note).text;
}

export const recordCareEntry: Handler<'recordCareEntry'> = async (context, input) => {
  const { database, actor, now } = context;
  const { entryId, isRemoved, ...entry } = input;
  const { childId, date, occurredAt } = entry;
  await requireChildren(context, [childId]);
  const { roomId, timeZone } = await getChildDetails(database, childId);
  if (getCalendarDate(new Date(occurredAt), timeZone) !== date) {
    throw new InvalidInputError('invalid_input', `occurredAt ${occurredAt} is not on date ${date} in ${timeZone}`);
  }

  const familyNote = await createFamilyNote(context, input, roomId);
  const removal = { removedBy: isRemoved ? actor.userId : null, removedAt: isRemoved ? now : null };
  const audit = { recordedBy: actor.userId, receivedAt: now, ...removal };
  await database
    .insertInto('careEntry')
    .values({ ...entry, ...audit, id: entryId, orgId: actor.orgId, familyNote })
    .onConflict((conflict) =>
      conflict.columns(['childId', 'id']).doUpdateSet(removal).where('careEntry.removedAt', 'is', null),
    )
    .execute();

  const guardianIds = await listUnrestrictedGuardianIds(database, childId);
  const channels = [`room:${roomId}` as const, ...guardianIds.map((guardianId) => `user:${guardianId}` as const)];
  await publishEvents(
    database,
    channels.map((channel) => ({ channel, name: 'care.changed' })),
  );
  return {};
};

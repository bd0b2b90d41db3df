import { getNameKey, type RosterGuardian } from '@childcare/core/roster/readRoster.ts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { ActorContext } from '../../http/handler.ts';
import { sendInviteJob } from '../accounts/invites.ts';
import type { ImportPlan } from './planImport.ts';

// PostgreSQL takes 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 2000;
const MIN_NEW_ROOM_CAPACITY = 20;
const MAX_ROOM_CAPACITY = 60;

async function insertInBatches<Row>(rows: Row[], insertBatch: (batch: Row[]) => Promise<unknown>): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    await insertBatch(rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE));
  }
}

/** Creates the accounts and parent users that do not exist yet, and returns every guardian's user id by address. */
async function upsertParents(
  { database, actor: { orgId } }: ActorContext,
  guardians: RosterGuardian[],
): Promise<Map<string, string>> {
  const records = sql`jsonb_to_recordset(${JSON.stringify(guardians)}) as guardian (name text, email text, phone text)`;
  await sql`insert into account (id, email) select gen_random_uuid(), email from ${records} on conflict do nothing`.execute(
    database,
  );
  await sql`
    insert into app_user (id, org_id, account_id, role, name, phone)
    select gen_random_uuid(), ${orgId}, account.id, 'parent', name, phone from ${records} join account using (email)
    on conflict do nothing`.execute(database);
  const { rows } = await sql<{ email: string; id: string }>`
    select email, app_user.id from ${records} join account using (email)
    join app_user on account_id = account.id and org_id = ${orgId} and role = 'parent'`.execute(database);
  return new Map(rows.map(({ email, id }) => [email, id]));
}

export async function insertChildren(
  context: ActorContext,
  serviceId: string,
  { newChildren, newRoomNames, roomIdsByKey }: ImportPlan,
): Promise<void> {
  const { database } = context;
  const { orgId } = context.actor;
  const childrenByRoomKey = Map.groupBy(newChildren, ({ roomName }) => getNameKey(roomName));
  const rooms = newRoomNames.map((name) => {
    const childCount = childrenByRoomKey.get(getNameKey(name))?.length ?? 0;
    return {
      id: randomUUID(),
      orgId,
      serviceId,
      name,
      capacity: Math.min(Math.max(childCount, MIN_NEW_ROOM_CAPACITY), MAX_ROOM_CAPACITY),
    };
  });
  const allRoomIds = new Map([...roomIdsByKey, ...rooms.map(({ id, name }) => [getNameKey(name), id] as const)]);
  const parentIds = await upsertParents(
    context,
    newChildren.flatMap((child) => child.guardians),
  );
  const children = newChildren.map(({ firstName, lastName, preferredName, birthDate, roomName, guardians }) => ({
    row: {
      id: randomUUID(),
      orgId,
      roomId: allRoomIds.get(getNameKey(roomName)) ?? '',
      firstName,
      lastName,
      preferredName,
      birthDate,
    },
    guardians,
  }));
  const guardianships = children.flatMap(({ row, guardians }) =>
    guardians.map(({ email }) => ({ orgId, childId: row.id, parentId: parentIds.get(email) ?? '' })),
  );

  await insertInBatches(rooms, (batch) => database.insertInto('room').values(batch).execute());
  await insertInBatches(children, (batch) =>
    database
      .insertInto('child')
      .values(batch.map(({ row }) => row))
      .execute(),
  );
  await insertInBatches(guardianships, (batch) => database.insertInto('guardianship').values(batch).execute());
}

/** Invites the roster's guardians who have a child here and have neither joined nor been invited. Returns their count. */
export async function inviteGuardians(
  { database, jobQueue, actor: { orgId } }: ActorContext,
  { children }: ImportPlan,
): Promise<number> {
  const emails = children.flatMap((child) => child.guardians.map(({ email }) => email));
  const { rows } = await sql<{ userId: string }>`
    select app_user.id as user_id from app_user join account on account.id = account_id
    where org_id = ${orgId} and role = 'parent' and joined_at is null and not archived and email = any(${emails})
      and exists (select from guardianship where parent_id = app_user.id)
      and not exists (select from invite where user_id = app_user.id)`.execute(database);
  for (const { userId } of rows) {
    await jobQueue.enqueue(database, sendInviteJob, { userId });
  }
  return rows.length;
}

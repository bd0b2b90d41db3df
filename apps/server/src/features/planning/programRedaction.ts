import { createRedactor } from '@childcare/core/privacy/createFamilyView.ts';
import { selectNameCandidates, type ServiceChildName } from '@childcare/core/privacy/nameCandidates.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';
import type { ActorContext } from '../../http/handler.ts';
import { listServiceChildNames } from '../privacy/listServiceChildNames.ts';

/** Returns a function that hides every child's name. All children of `roomId` count as tagged, as do `childIds`. */
export async function createProgramRedactor(
  { database, actor }: ActorContext,
  roomId: string,
  childIds: string[] = [],
): Promise<(text: string) => string> {
  const serviceChildren = await listServiceChildNames(database, actor.orgId, [roomId]);
  const roomChildIds = serviceChildren.filter((child) => child.roomId === roomId).map(({ id }) => id);
  const candidates = selectNameCandidates(serviceChildren, [...roomChildIds, ...childIds]);
  const redact = createRedactor({ familyChildIds: [], candidates }, []);
  return (text) => redact(text).text;
}

/** Replaces the name of a child who is being deleted in their service's follow-ups. A bare name that another child has stays. */
export async function eraseFollowUpNames(
  database: Database,
  childId: string,
  serviceChildren: ServiceChildName[],
): Promise<void> {
  const familyChildIds = serviceChildren.map(({ id }) => id).filter((id) => id !== childId);
  const redact = createRedactor({ familyChildIds, candidates: selectNameCandidates(serviceChildren, [childId]) }, []);
  const followUps = await database
    .selectFrom('followUp')
    .select(['id', 'title', 'notes'])
    .where(isAnyOf('roomId', [...new Set(serviceChildren.map(({ roomId }) => roomId))]))
    .execute();
  for (const { id, title, notes } of followUps) {
    const erased = { title: redact(title).text, notes: redact(notes).text };
    if (erased.title !== title || erased.notes !== notes) {
      await database.updateTable('followUp').set(erased).where('id', '=', id).execute();
    }
  }
}

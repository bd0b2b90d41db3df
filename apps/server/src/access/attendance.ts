import type { Database } from '../database/database.ts';
import { ForbiddenError } from '../http/errors.ts';
import type { ActorContext } from '../http/handler.ts';
import { requireChildren } from './children.ts';

/** The guardians who may see the child's attendance. */
export async function listUnrestrictedGuardianIds(database: Database, childId: string): Promise<string[]> {
  const guardianships = await database
    .selectFrom('guardianship')
    .select('parentId')
    .where('childId', '=', childId)
    .where('restricted', '=', false)
    .execute();
  return guardianships.map((guardianship) => guardianship.parentId);
}

export async function requireUnrestrictedGuardian(context: ActorContext, childId: string): Promise<void> {
  await requireChildren(context, [childId]);
  const guardianIds = await listUnrestrictedGuardianIds(context.database, childId);
  if (!guardianIds.includes(context.actor.userId)) {
    throw new ForbiddenError(`the caller is a restricted guardian of childId ${childId}`);
  }
}

import type { Viewer } from '../../access/actor.ts';
import type { Context } from '../../context.ts';

/**
 * Records an export, a deletion or a change of access. `action` is `<resource>.<past tense>`.
 * `details` holds ids and enum values, never names, so that deleting a person leaves nothing behind here.
 */
export async function recordAuditEvent(
  { database, actor, now }: Context & { actor: Pick<Viewer, 'orgId' | 'userId'> },
  action: `${string}.${string}`,
  targetId: string,
  details: Record<string, unknown> = {},
): Promise<void> {
  await database
    .insertInto('auditEvent')
    .values({
      orgId: actor.orgId,
      actorId: actor.userId,
      action,
      targetId,
      details: JSON.stringify(details),
      createdAt: now,
    })
    .execute();
}

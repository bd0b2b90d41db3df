import { getFullName } from '@childcare/core/people/child.ts';
import type { ReportScope } from '@childcare/core/reports/report.ts';
import { requireChildren } from '../../access/children.ts';
import { requireRoom } from '../../access/rooms.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';

/** The room or the child that a report is about. */
export interface ReportSubject {
  kind: 'room' | 'child';
  id: string;
  name: string;
  serviceName: string;
}

export async function requireRoomSubject(context: ActorContext, roomId: string): Promise<ReportSubject> {
  await requireRoom(context, roomId);
  const room = await context.database
    .selectFrom('room')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['room.id', 'room.name', 'service.name as serviceName'])
    .where('room.id', '=', roomId)
    .executeTakeFirstOrThrow();
  return { kind: 'room', ...room };
}

async function requireChildSubject(context: ActorContext, childId: string): Promise<ReportSubject> {
  await requireChildren(context, [childId]);
  const child = await context.database
    .selectFrom('child')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['firstName', 'lastName', 'preferredName', 'service.name as serviceName'])
    .where('child.id', '=', childId)
    .where('child.archived', '=', false)
    .executeTakeFirstOrThrow(() => new NotFoundError('childId', childId));
  return { kind: 'child', id: childId, name: getFullName(child), serviceName: child.serviceName };
}

export function requireReportSubject(context: ActorContext, { roomId, childId }: ReportScope): Promise<ReportSubject> {
  if (roomId !== undefined) {
    return requireRoomSubject(context, roomId);
  }
  if (childId !== undefined) {
    return requireChildSubject(context, childId);
  }
  throw new Error('reportScopeSchema requires roomId or childId');
}

import type { ChildName } from '@childcare/core/people/child.ts';
import type { Database } from '../../database/database.ts';

interface ChildDetails extends ChildName {
  roomId: string;
  timeZone: string;
}

export function getChildDetails(database: Database, childId: string): Promise<ChildDetails> {
  return database
    .selectFrom('child')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['firstName', 'lastName', 'preferredName', 'roomId', 'timeZone'])
    .where('child.id', '=', childId)
    .executeTakeFirstOrThrow();
}

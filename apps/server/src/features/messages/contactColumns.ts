import type { Role } from '@childcare/core/api/route.ts';
import type { Contact } from '@childcare/core/messages/conversation.ts';
import { sql } from 'kysely';

export const childName = sql<string>`coalesce(child.preferred_name, child.first_name)`;

export const contactSearchText = sql<string>`
  concat_ws(' ', app_user.name, child.first_name, child.preferred_name, child.last_name)`;

/** For a query that joins `app_user`, `child` and `room`. */
export const CONTACT_COLUMNS = [
  'appUser.id as userId',
  'appUser.name as userName',
  'appUser.role',
  'child.id as childId',
  childName.as('childName'),
  'child.roomId',
  'room.name as roomName',
] as const;

export interface ContactRow {
  userId: string;
  userName: string;
  role: Role;
  childId: string;
  childName: string;
  roomId: string;
  roomName: string;
}

export function mapContact(row: ContactRow): Contact {
  return {
    user: { id: row.userId, name: row.userName, role: row.role },
    child: { id: row.childId, name: row.childName, roomId: row.roomId, roomName: row.roomName },
  };
}

import { addAmbiguousNames, type ServiceChildName } from '@childcare/core/privacy/nameCandidates.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';

/** Every child, archived or not, of the services that contain `roomIds`. */
export async function listServiceChildNames(
  database: Database,
  orgId: string,
  roomIds: readonly string[],
): Promise<ServiceChildName[]> {
  const serviceIds = database.selectFrom('room').select('serviceId').where(isAnyOf('room.id', roomIds));
  const serviceRoomIds = database.selectFrom('room').select('room.id').where('serviceId', 'in', serviceIds);
  const children = await database
    .selectFrom('child')
    .select(['id', 'roomId', 'firstName', 'lastName', 'preferredName'])
    .where('roomId', 'in', serviceRoomIds)
    .execute();
  const educatorIds = database.selectFrom('educatorRoom').select('educatorId').where('roomId', 'in', serviceRoomIds);
  const staff = await database
    .selectFrom('appUser')
    .select('name')
    .where('orgId', '=', orgId)
    .where('role', '<>', 'parent')
    .where('archived', '=', false)
    .where((eb) => eb.or([eb('role', '=', 'admin'), eb('id', 'in', educatorIds)]))
    .execute();
  return addAmbiguousNames(
    children,
    staff.map((user) => user.name),
  );
}

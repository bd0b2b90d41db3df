import type { Profile } from '@childcare/core/accounts/profile.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isAnyOf } from '../../access/predicate.ts';
import { isRoomVisible } from '../../access/rooms.ts';
import type { ActorContext } from '../../http/handler.ts';

export async function getProfile({ database, actor }: ActorContext): Promise<Profile> {
  const visibleRooms = database.selectFrom('room').where(isRoomVisible(actor));
  const services = database
    .selectFrom('service')
    .select(['id', 'name', 'type', 'timeZone', 'phone'])
    .where('orgId', '=', actor.orgId)
    .$if(actor.role !== 'admin', (query) => query.where('id', 'in', visibleRooms.select('serviceId')))
    .orderBy('name');
  const wards = database
    .selectFrom('guardianship')
    .innerJoin('child', 'child.id', 'guardianship.childId')
    .select(['child.id', 'firstName', 'lastName', 'preferredName', 'roomId', 'restricted', 'guardianship.photoConsent'])
    .select(sql<string>`child.birth_date`.as('birthDate'))
    .where('parentId', '=', actor.userId)
    .where(isAnyOf('child.id', actor.childIds))
    .orderBy('child.birthDate');

  const row = await database
    .selectFrom('appUser')
    .innerJoin('account', 'account.id', 'appUser.accountId')
    .innerJoin('organisation', 'organisation.id', 'appUser.orgId')
    .select(['appUser.name', 'appUser.phone', 'email', 'organisation.name as organisationName'])
    .select(['subscriptionStatus', 'subscriptionRenewsAt'])
    .select([
      jsonArrayFrom(services).as('services'),
      jsonArrayFrom(visibleRooms.select(['id', 'serviceId', 'name', 'capacity']).orderBy('name')).as('rooms'),
      jsonArrayFrom(wards).as('wards'),
    ])
    .where('appUser.id', '=', actor.userId)
    .executeTakeFirstOrThrow();

  return {
    userId: actor.userId,
    name: row.name,
    email: row.email,
    phone: row.phone,
    role: actor.role,
    imageAccess: actor.imageAccess,
    organisation: {
      id: actor.orgId,
      name: row.organisationName,
      allowSelfPublish: actor.allowSelfPublish,
      subscriptionStatus: row.subscriptionStatus,
      subscriptionRenewsAt: row.subscriptionRenewsAt.toISOString(),
      subscriptionAccess: actor.subscriptionAccess,
    },
    services: row.services,
    rooms: row.rooms,
    wards: row.wards,
  };
}

import { STAFF_ROLES } from '@childcare/core/api/route.ts';
import type { Person } from '@childcare/core/people/person.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isChildVisible } from '../../access/children.ts';
import { isPersonInRooms, isPersonVisible, requirePerson } from '../../access/people.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Tables } from '../../database/database.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { containsWords } from './nameSearch.ts';
import { getOrderedPage } from './peopleOrder.ts';

function selectVisiblePeople({ database, actor }: ActorContext): SelectQueryBuilder<Tables, 'appUser', Person> {
  return database
    .selectFrom('appUser')
    .select(['id', 'role', 'name', 'phone', 'archived'])
    .select((eb) => [
      sql<string>`(select email from account where account.id = app_user.account_id)`.as('email'),
      sql<string | null>`(select id from profile_photo where user_id = app_user.id)`.as('photoId'),
      sql<boolean>`joined_at is not null`.as('hasJoined'),
      sql<string[]>`array(select room_id from educator_room where educator_id = app_user.id)`.as('roomIds'),
      jsonArrayFrom(
        eb
          .selectFrom('guardianship')
          .innerJoin('child', 'child.id', 'guardianship.childId')
          .select(['child.id', sql<string>`trim(coalesce(preferred_name, first_name) || ' ' || last_name)`.as('name')])
          .whereRef('parentId', '=', 'appUser.id')
          .where(isChildVisible(actor))
          .where('child.archived', '=', false)
          .orderBy('child.birthDate'),
      ).as('children'),
    ])
    .where(isPersonVisible(actor));
}

export const listPeople: Handler<'listPeople'> = async (
  context,
  { group, search, roomId, archived = false, direction, cursor },
) => {
  let query = selectVisiblePeople(context);
  if (roomId !== undefined) {
    await requireRoom(context, roomId);
    query = query.where(isPersonInRooms([roomId]));
  }
  const matchingPeople = query
    .where('role', 'in', group === 'staff' ? STAFF_ROLES : ['parent'])
    .where('archived', '=', archived)
    .where(containsWords(sql.ref('name'), search));
  return getOrderedPage(matchingPeople, { column: 'name', direction, cursor });
};

export const getPerson: Handler<'getPerson'> = async (context, { userId }) => {
  await requirePerson(context, userId);
  return selectVisiblePeople(context).where('id', '=', userId).executeTakeFirstOrThrow();
};

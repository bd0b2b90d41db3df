import type { Child } from '@childcare/core/people/child.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { effectivePhotoConsent, isChildVisible, requireChildren } from '../../access/children.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Tables } from '../../database/database.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { containsWords } from './nameSearch.ts';
import { getOrderedPage } from './peopleOrder.ts';

function selectVisibleChildren({ database, actor }: ActorContext): SelectQueryBuilder<Tables, 'child', Child> {
  return database
    .selectFrom('child')
    .select(['id', 'roomId', 'firstName', 'lastName', 'preferredName', 'birthDate', 'photoConsent'])
    .select(['bookedWeekdays', 'alertText', 'notes', 'archived', effectivePhotoConsent.as('effectivePhotoConsent')])
    .select(sql<string | null>`(select id from profile_photo where child_id = child.id)`.as('photoId'))
    .where(isChildVisible(actor));
}

export const listRoomChildren: Handler<'listRoomChildren'> = async (context, { roomId }) => {
  await requireRoom(context, roomId);
  return {
    children: await selectVisibleChildren(context)
      .where('roomId', '=', roomId)
      .where('archived', '=', false)
      .orderBy('firstName')
      .orderBy('id')
      .execute(),
  };
};

export const listChildren: Handler<'listChildren'> = async (
  context,
  { search, roomId, archived = false, sort = 'firstName', direction, cursor },
) => {
  let query = selectVisibleChildren(context);
  if (roomId !== undefined) {
    await requireRoom(context, roomId);
    query = query.where('roomId', '=', roomId);
  }
  const matchingChildren = query
    .where('archived', '=', archived)
    .where(containsWords(sql`concat_ws(' ', first_name, preferred_name, last_name)`, search));
  return getOrderedPage(matchingChildren, { column: sort, direction, cursor });
};

export const getChild: Handler<'getChild'> = async (context, { childId }) => {
  await requireChildren(context, [childId]);
  const child = await selectVisibleChildren(context).where('id', '=', childId).executeTakeFirstOrThrow();
  const guardians = await context.database
    .selectFrom('guardianship')
    .innerJoin('appUser', 'appUser.id', 'guardianship.parentId')
    .select([
      'appUser.id',
      'name',
      'phone',
      'restricted',
      'photoConsent',
      sql<boolean>`joined_at is not null`.as('hasJoined'),
    ])
    .where('childId', '=', childId)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  return { child, guardians };
};

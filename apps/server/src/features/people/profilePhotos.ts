import { randomUUID } from 'node:crypto';
import { requireChildren } from '../../access/children.ts';
import { requirePerson } from '../../access/people.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { decodePhoto } from '../media/processPhoto.ts';
import { receiveUpload } from '../media/receiveUpload.ts';

const PHOTO_SIDE = 224;

function requireSubject(context: ActorContext, subjectType: 'child' | 'person', subjectId: string): Promise<unknown> {
  return subjectType === 'child' ? requireChildren(context, [subjectId]) : requirePerson(context, subjectId);
}

const SUBJECT_COLUMNS = { child: 'childId', person: 'userId' } as const;

export const setProfilePhoto: Handler<'setProfilePhoto'> = async (context, { subjectType, subjectId }, { request }) => {
  await requireSubject(context, subjectType, subjectId);
  const jpeg = await receiveUpload(context, request.raw, 'photo', async (uploadPath) =>
    (await decodePhoto(uploadPath)).resize(PHOTO_SIDE, PHOTO_SIDE, { position: 'attention' }).jpeg().toBuffer(),
  );
  // A new id, because devices cache a photo by its id.
  const photo = { id: randomUUID(), jpeg };
  await context.database
    .insertInto('profilePhoto')
    .values({ ...photo, orgId: context.actor.orgId, [SUBJECT_COLUMNS[subjectType]]: subjectId })
    .onConflict((conflict) => conflict.column(SUBJECT_COLUMNS[subjectType]).doUpdateSet(photo))
    .execute();
  return {};
};

export const removeProfilePhoto: Handler<'removeProfilePhoto'> = async (context, { subjectType, subjectId }) => {
  await requireSubject(context, subjectType, subjectId);
  await context.database.deleteFrom('profilePhoto').where(SUBJECT_COLUMNS[subjectType], '=', subjectId).execute();
  return {};
};

export const getProfilePhoto: Handler<'getProfilePhoto'> = async (context, { photoId }) => {
  const { childId, userId, jpeg } = await context.database
    .selectFrom('profilePhoto')
    .select(['childId', 'userId', 'jpeg'])
    .where((eb) => eb.and({ id: photoId, orgId: context.actor.orgId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('photoId', photoId));
  await requireSubject(context, childId ? 'child' : 'person', childId ?? userId ?? '');
  return { dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
};

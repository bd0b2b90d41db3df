import { listFamilyTexts } from '@childcare/core/privacy/createFamilyView.ts';
import { createNameIndex } from '@childcare/core/privacy/nameIndex.ts';
import { getPlainText } from '@childcare/core/richText/richText.ts';
import { omitEmptySections } from '@childcare/core/richText/sections.ts';
import { sql, type SqlBool } from 'kysely';
import { effectivePhotoConsent } from '../../access/children.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { createFamilyVector, createStaffVector } from '../reading/search.ts';
import { storeChildMentions } from './storeChildMentions.ts';

const hasChildWithoutConsent = sql<SqlBool>`exists (
  select from media_child join child on child.id = media_child.child_id
  where media_child.media_id = media.id and ${effectivePhotoConsent} = 'none'
)`;

async function markMediaAsShared(database: Database, docId: string): Promise<void> {
  await database
    .updateTable('media')
    .set({ hasBeenShared: true })
    .where('docId', '=', docId)
    .where('showsChildren', '=', true)
    .where((eb) => eb.exists(eb.selectFrom('mediaChild').select('childId').whereRef('mediaId', '=', 'media.id')))
    .where((eb) => eb.not(hasChildWithoutConsent))
    .execute();
}

/**
 * Derives what reading needs from a document's stored content: its search vectors and, once it is published, the
 * children that it names and the media that was shared. Call it in the transaction of each save and status change.
 */
export async function indexDocument({ database }: Pick<Context, 'database'>, docId: string): Promise<void> {
  const { orgId, status, title, body, staffOnly, staffNotes, exemptPhrases } = await database
    .selectFrom('document')
    .select(['orgId', 'status', 'title', 'body', 'staffOnly', 'staffNotes', 'exemptPhrases'])
    .where('id', '=', docId)
    .executeTakeFirstOrThrow();
  const media = await database.selectFrom('media').select(['caption', 'fileName']).where('docId', '=', docId).execute();
  const texts = listFamilyTexts({ title, body, exemptPhrases, media });

  const isSharedWithFamilies = status === 'published' && !staffOnly;
  const mentions = isSharedWithFamilies
    ? await storeChildMentions(database, { orgId, docId, commentId: null }, texts)
    : [];
  if (isSharedWithFamilies) {
    await markMediaAsShared(database, docId);
  }

  // Captions are left out for families: which of them a parent sees changes with consent.
  const familyText = isSharedWithFamilies ? `${title}\n${getPlainText(omitEmptySections(body))}` : '';
  const vectors = {
    staffVector: createStaffVector(orgId, [...texts, staffNotes].join('\n')),
    familyVector: createFamilyVector(familyText, createNameIndex(mentions, exemptPhrases)),
  };
  await database
    .insertInto('documentSearch')
    .values({ orgId, docId, ...vectors })
    .onConflict((conflict) => conflict.column('docId').doUpdateSet(vectors))
    .execute();
}

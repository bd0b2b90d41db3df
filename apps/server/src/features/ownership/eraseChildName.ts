import { createRedactor, listFamilyTexts } from '@childcare/core/privacy/createFamilyView.ts';
import { selectNameCandidates, type ServiceChildName } from '@childcare/core/privacy/nameCandidates.ts';
import { redactRichText } from '@childcare/core/privacy/redactRichText.ts';
import type { Redactor } from '@childcare/core/privacy/redactText.ts';
import type { Database } from '../../database/database.ts';

interface Erasure {
  childId: string;
  docId: string;
  serviceChildren: ServiceChildName[];
}

/** Hides the child under their current and earlier names. A bare name that another child also has stays. */
async function createEraser(
  database: Database,
  { childId, docId, serviceChildren }: Erasure,
  exemptPhrases: string[],
): Promise<Redactor> {
  const tags = await database.selectFrom('documentChild').select('childId').where('docId', '=', docId).execute();
  const earlierNames = await database
    .selectFrom('childMention')
    .select(['childId as id', 'firstName', 'lastName', 'preferredName', 'ambiguousNames'])
    .where((eb) => eb.and({ docId, childId }))
    .execute();
  const candidates = [
    ...selectNameCandidates(
      serviceChildren,
      tags.map((tag) => tag.childId),
    ),
    ...earlierNames,
  ];
  const familyChildIds = serviceChildren.map(({ id }) => id).filter((id) => id !== childId);
  return createRedactor({ familyChildIds, candidates }, exemptPhrases);
}

/** Replaces the child's name for good in a document's text, captions, attachment names and comments. True if any had it. */
export async function eraseChildName(database: Database, erasure: Erasure): Promise<boolean> {
  const { docId } = erasure;
  const document = await database
    .selectFrom('document')
    .selectAll()
    .where('id', '=', docId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const media = await database
    .selectFrom('media')
    .select(['id', 'caption', 'fileName'])
    .where('docId', '=', docId)
    .execute();
  const comments = await database.selectFrom('comment').select(['id', 'text']).where('docId', '=', docId).execute();
  const redact = await createEraser(database, erasure, document.exemptPhrases);
  const erase = (text: string): string => redact(text).text;
  const texts = [
    ...listFamilyTexts({ ...document, media }),
    document.staffNotes,
    document.returnNote ?? '',
    ...comments.map(({ text }) => text),
  ];
  if (texts.every((text) => erase(text) === text)) {
    return false;
  }

  await database
    .updateTable('document')
    .set({
      title: erase(document.title),
      body: JSON.stringify(redactRichText(document.body, redact).body),
      staffNotes: erase(document.staffNotes),
      returnNote: document.returnNote && erase(document.returnNote),
      // A device that still holds the old text then gets a conflict instead of restoring it.
      version: document.version + 1,
    })
    .where('id', '=', docId)
    .execute();
  for (const { id, caption, fileName } of media) {
    await database
      .updateTable('media')
      .set({ caption: erase(caption), fileName: fileName && erase(fileName) })
      .where('id', '=', id)
      .execute();
  }
  for (const { id, text } of comments) {
    await database
      .updateTable('comment')
      .set({ text: erase(text) })
      .where('id', '=', id)
      .execute();
  }
  return true;
}

import { findNamedCandidates } from '@childcare/core/privacy/createFamilyView.ts';
import { selectNameCandidates, type NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database.ts';
import { listServiceChildNames } from './listServiceChildNames.ts';

export interface MentionSource {
  orgId: string;
  docId: string;
  /** Null for the document's own text. */
  commentId: string | null;
}

async function listCurrentCandidates(database: Database, { orgId, docId }: MentionSource): Promise<NameCandidate[]> {
  const taggedChildIds = database
    .selectFrom('documentChild')
    .select('childId')
    .where('docId', '=', docId)
    .union(
      database
        .selectFrom('mediaChild')
        .innerJoin('media', 'media.id', 'mediaChild.mediaId')
        .select('childId')
        .where('docId', '=', docId),
    );
  const taggedChildren = await database
    .selectFrom('child')
    .select(['id', 'roomId'])
    .where('id', 'in', taggedChildIds)
    .execute();
  const document = await database
    .selectFrom('document')
    .select('roomId')
    .where('id', '=', docId)
    .executeTakeFirstOrThrow();
  const roomIds = [document, ...taggedChildren].flatMap(({ roomId }) => roomId ?? []);
  return selectNameCandidates(
    await listServiceChildNames(database, orgId, roomIds),
    taggedChildren.map((child) => child.id),
  );
}

/** The names stored for the document's own text. */
function listDocumentMentions(database: Database, docId: string): Promise<NameCandidate[]> {
  return database
    .selectFrom('childMention')
    .select(['childId as id', 'firstName', 'lastName', 'preferredName', 'ambiguousNames'])
    .where('docId', '=', docId)
    .where('commentId', 'is', null)
    .execute();
}

/** Stores the children that `texts` name and returns every name of the document. Earlier names are never removed. */
export async function storeChildMentions(
  database: Database,
  source: MentionSource,
  texts: readonly string[],
): Promise<NameCandidate[]> {
  const storedMentions = await listDocumentMentions(database, source.docId);
  const newMentions = findNamedCandidates(texts, await listCurrentCandidates(database, source)).filter(
    (candidate) => !storedMentions.some((mention) => isDeepStrictEqual({ ...mention }, { ...candidate })),
  );
  if (newMentions.length > 0) {
    const rows = newMentions.map(({ id, firstName, lastName, preferredName, ambiguousNames = [] }) => ({
      ...source,
      childId: id,
      firstName,
      lastName,
      preferredName,
      ambiguousNames: [...ambiguousNames],
    }));
    await database.insertInto('childMention').values(rows).execute();
  }
  return [...storedMentions, ...newMentions];
}

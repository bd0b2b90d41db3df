// A lexeme is `<scope>:<word key>`, and a search term matches any word that starts with it.
import { findChildNameRanges } from '@childcare/core/privacy/findChildNameRanges.ts';
import type { NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import type { NameIndex } from '@childcare/core/privacy/nameIndex.ts';
import { listWordKeys } from '@childcare/core/privacy/words.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import { isAnyOf, type Predicate } from '../../access/predicate.ts';
import type { Database } from '../../database/database.ts';

const MAX_WORD_KEY_LENGTH = 64;
const MAX_LISTED_MATCH_COUNT = 2000;
const EVERY_FAMILY_SCOPE = '';

/** Keeps a GIN lookup inside one organisation. It is not an access check, so a collision only costs time. */
function getOrganisationScope(orgId: string): string {
  return orgId.slice(-6);
}

function createLexeme(scope: string, wordKey: string): string {
  return `${scope}:${wordKey.slice(0, MAX_WORD_KEY_LENGTH).toWellFormed()}`;
}

function listLexemes(scope: string, text: string): string[] {
  return listWordKeys(text).map((wordKey) => createLexeme(scope, wordKey));
}

function createVector(lexemes: string[]): RawBuilder<string> {
  return sql<string>`array_to_tsvector(${[...new Set(lexemes)]}::text[])`;
}

export function createStaffVector(orgId: string, text: string): RawBuilder<string> {
  return createVector(listLexemes(getOrganisationScope(orgId), text));
}

/** The words of a child's name have that child's id as their scope, so only that child's family can match them. */
export function createFamilyVector(text: string, nameIndex: NameIndex<NameCandidate>): RawBuilder<string> {
  const ranges = findChildNameRanges(text, nameIndex);
  const nameLexemes = ranges.flatMap(({ start, end, children }) =>
    children.flatMap((child) => (child.id === null ? [] : listLexemes(child.id, text.slice(start, end)))),
  );
  const textsBetweenNames = [0, ...ranges.map((range) => range.end)].map((start, index) =>
    text.slice(start, ranges[index]?.start),
  );
  return createVector([...nameLexemes, ...listLexemes(EVERY_FAMILY_SCOPE, textsBetweenNames.join(' '))]);
}

function createPrefixTerm(scope: string, wordKey: string): string {
  return `'${createLexeme(scope, wordKey).replace(/['\\]/g, '\\$&')}':*`;
}

/** True for a `document_search` row that has every word of `search` in the text that `viewer` sees. */
function hasSearchWords(viewer: Viewer, search: string): Predicate {
  const wordKeys = listWordKeys(search);
  if (wordKeys.length === 0) {
    return sql<SqlBool>`false`;
  }
  const isParent = viewer.role === 'parent';
  const scopes = isParent ? [EVERY_FAMILY_SCOPE, ...viewer.childIds] : [getOrganisationScope(viewer.orgId)];
  const terms = wordKeys.map((key) => `(${scopes.map((scope) => createPrefixTerm(scope, key)).join(' | ')})`);
  return sql<SqlBool>`${sql.ref(isParent ? 'familyVector' : 'staffVector')} @@ ${terms.join(' & ')}::tsquery`;
}

/** Tests each `document` row that the query reads. A blank `search` matches all. */
export function matchesSearch(viewer: Viewer, search: string | undefined): Predicate {
  if (!search?.trim()) {
    return sql<SqlBool>`true`;
  }
  return sql<SqlBool>`exists (select from document_search where doc_id = document.id and ${hasSearchWords(viewer, search)})`;
}

/**
 * `matchesSearch` for a list that can span an organisation. PostgreSQL cannot estimate how common a prefix is, so this
 * asks the GIN index: rare words become a list of ids, and common ones fill a page soon in the list's own order.
 */
export async function createStaffSearchPredicate(
  database: Database,
  viewer: Viewer,
  search: string | undefined,
): Promise<Predicate> {
  if (!search?.trim()) {
    return matchesSearch(viewer, search);
  }
  const { rows } = await sql<{ docId: string }>`
    with match as materialized (select doc_id from document_search where ${hasSearchWords(viewer, search)})
    select doc_id from match limit ${MAX_LISTED_MATCH_COUNT + 1}
  `.execute(database);
  const docIds = rows.map((row) => row.docId);
  return docIds.length > MAX_LISTED_MATCH_COUNT ? matchesSearch(viewer, search) : isAnyOf('document.id', docIds);
}

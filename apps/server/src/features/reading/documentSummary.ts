import type { DocumentSummary, NamedEntity, TaggedChild } from '@childcare/core/reading/documentView.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import { isChildVisible } from '../../access/children.ts';
import { isCommentVisible } from '../../access/comments.ts';
import type { Database, Tables } from '../../database/database.ts';

const author = sql<NamedEntity>`(
  select json_build_object('id', id, 'name', name) from app_user where app_user.id = document.author_id
)`;

function selectChildren(viewer: Viewer): RawBuilder<TaggedChild[]> {
  return sql<TaggedChild[]>`(
    select coalesce(json_agg(tagged_child order by first_name, last_name), '[]') from (
      select child.id, first_name, last_name, preferred_name
      from document_child join child on child.id = document_child.child_id
      where doc_id = document.id and ${viewer.role === 'parent' ? isChildVisible(viewer) : sql`true`}
    ) as tagged_child
  )`;
}

function selectCommentCount(viewer: Viewer): RawBuilder<number> {
  if (viewer.role !== 'parent') {
    return sql<number>`document.comment_count`;
  }
  return sql<number>`(
    select count(*)::integer from comment where doc_id = document.id and not deleted and ${isCommentVisible(viewer)}
  )`;
}

/** The columns that the lists and the document view share, so that their counts always agree. `title` is not redacted. */
export function selectDocumentSummaries(
  database: Database,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'document', DocumentSummary> {
  return database
    .selectFrom('document')
    .select(['document.id', 'document.type', 'document.title', 'document.occurredOn', 'document.likeCount'])
    .select([author.as('author'), selectChildren(viewer).as('children'), selectCommentCount(viewer).as('commentCount')])
    .select(
      sql<boolean>`exists (select from document_like where doc_id = document.id and user_id = ${viewer.userId})`.as(
        'isLiked',
      ),
    );
}

export function mapDocumentSummary(row: DocumentSummary): DocumentSummary {
  const { id, type, title, author, children, occurredOn, likeCount, commentCount, isLiked } = row;
  return { id, type, title, author, children, occurredOn, likeCount, commentCount, isLiked };
}

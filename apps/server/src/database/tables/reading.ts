import type { Generated } from 'kysely';

export interface ReadingTables {
  childMention: {
    orgId: string;
    docId: string;
    commentId: string | null;
    childId: string | null;
    firstName: string;
    lastName: string;
    preferredName: string | null;
    ambiguousNames: string[];
  };
  documentSearch: { orgId: string; docId: string; staffVector: string; familyVector: string };
  comment: {
    id: string;
    orgId: string;
    docId: string;
    authorId: string;
    parentCommentId: string | null;
    familyUserId: string | null;
    text: string;
    deleted: Generated<boolean>;
    createdAt: Date;
  };
  documentLike: { orgId: string; docId: string; userId: string; createdAt: Date };
  documentRead: { orgId: string; docId: string; userId: string; readAt: Date };
}

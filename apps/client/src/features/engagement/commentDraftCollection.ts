import type { Comment } from '@childcare/core/engagement/comment.ts';
import type { UserCollectionDefinition } from '../../storage/userCollection';

export interface CommentDraft {
  text: string;
  /** Stored with the text, so that a reply to one family is never restored as a comment to all. */
  replyTarget: Comment | null;
}

/** By docId: a comment that was typed and not sent. */
export const commentDraftCollection: UserCollectionDefinition<CommentDraft> = {
  name: 'commentDrafts',
  isUnsentWork: true,
};

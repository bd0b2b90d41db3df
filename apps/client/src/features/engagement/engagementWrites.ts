import type { RouteName } from '@childcare/core/api/routes.ts';
import type { Comment } from '@childcare/core/engagement/comment.ts';
import type { DocumentSummary } from '@childcare/core/reading/documentView.ts';
import type { InfiniteData } from '@tanstack/react-query';
import type { UserScope } from '../../app/userScope';
import type { WriteDefinition } from '../../sync/writeDefinition';
import { applyAddedComment, applyDeletedComment, applyLike } from './pendingEngagement';

type CachedPages<Item> = InfiniteData<{ items: Item[] }>;

const COUNT_ROUTES: RouteName[] = ['getDocument', 'listTimeline', 'listDocuments'];
const LIKE_ROUTES: RouteName[] = [...COUNT_ROUTES, 'getDocumentAudience'];
const COMMENT_ROUTES: RouteName[] = [...COUNT_ROUTES, 'listComments'];
export const ENGAGEMENT_ROUTES: RouteName[] = [...LIKE_ROUTES, 'listComments'];

function mapPages<Item>(
  data: CachedPages<Item>,
  mapItems: (items: Item[], isLastPage: boolean) => Item[],
): CachedPages<Item> {
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: mapItems(page.items, index === data.pages.length - 1),
  }));
  return { ...data, pages };
}

function setCachedLike({ queryClient }: UserScope, docId: string, isLiked: boolean): void {
  queryClient.setQueryData<DocumentSummary>(
    ['getDocument', { docId }],
    (document) => document && applyLike(document, isLiked),
  );
  for (const routeName of ['listTimeline', 'listDocuments']) {
    queryClient.setQueriesData<CachedPages<DocumentSummary>>({ queryKey: [routeName] }, (data) =>
      data?.pages.some((page) => page.items.some((item) => item.id === docId))
        ? mapPages(data, (items) => items.map((item) => (item.id === docId ? applyLike(item, isLiked) : item)))
        : undefined,
    );
  }
}

function updateCachedComments(
  { queryClient }: UserScope,
  docId: string,
  mapItems: (items: Comment[], isLastPage: boolean) => Comment[],
): void {
  queryClient.setQueriesData<CachedPages<Comment>>(
    { queryKey: ['listComments', { docId }] },
    (data) => data && mapPages(data, mapItems),
  );
}

export const likeWrite: WriteDefinition<'likeDocument'> = {
  routeName: 'likeDocument',
  getEntityKey: ({ docId }) => `like:${docId}`,
  invalidates: LIKE_ROUTES,
  onAcknowledged: ({ docId }, _, scope) => setCachedLike(scope, docId, true),
};

export const unlikeWrite: WriteDefinition<'unlikeDocument'> = {
  routeName: 'unlikeDocument',
  getEntityKey: ({ docId }) => `like:${docId}`,
  invalidates: LIKE_ROUTES,
  onAcknowledged: ({ docId }, _, scope) => setCachedLike(scope, docId, false),
};

export const addCommentWrite: WriteDefinition<'addComment'> = {
  routeName: 'addComment',
  getEntityKey: ({ docId }) => `comments:${docId}`,
  invalidates: COMMENT_ROUTES,
  onAcknowledged(input, _, scope) {
    // The user's own comments are shown under the name in their profile.
    const author = { id: scope.userId, name: '' };
    const createdAt = new Date(scope.device.getTime()).toISOString();
    updateCachedComments(scope, input.docId, (items, isLastPage) =>
      isLastPage ? applyAddedComment(items, input, author, createdAt) : items,
    );
  },
};

export const deleteCommentWrite: WriteDefinition<'deleteComment'> = {
  routeName: 'deleteComment',
  getEntityKey: ({ docId }) => `comments:${docId}`,
  invalidates: COMMENT_ROUTES,
  onAcknowledged: ({ docId, commentId }, _, scope) =>
    updateCachedComments(scope, docId, (items) => applyDeletedComment(items, commentId)),
};

export const engagementWrites = [likeWrite, unlikeWrite, addCommentWrite, deleteCommentWrite];

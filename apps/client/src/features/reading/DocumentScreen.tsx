import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../app/contexts';
import { useContentColumn, useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADIUS } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { DocumentActions } from '../documents/DocumentActions';
import { CommentComposer } from '../engagement/CommentComposer';
import { commentDraftCollection } from '../engagement/commentDraftCollection';
import { EngagementSection } from '../engagement/EngagementSection';
import { ENGAGEMENT_ROUTES } from '../engagement/engagementWrites';
import { DownloadMediaButton } from '../media/DownloadMediaButton';
import { MediaCarousel } from '../media/MediaCarousel';
import { DeleteHomePostButton } from '../parentInput/DeleteHomePostButton';
import { ExportPdfButton } from '../pdf/ExportPdfButton';
import { PlanningSection } from '../planning/PlanningSection';
import { DocumentArticle } from './DocumentArticle';
import { StaffDetailsCard } from './StaffDetailsCard';

function DocumentSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={200} radius={RADIUS.card} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="80%" height={26} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

function DocumentHeaderActions({ document }: { document: DocumentView }): ReactElement {
  return (
    <>
      {document.media.length > 0 && <DownloadMediaButton media={document.media} />}
      <ExportPdfButton docId={document.id} />
      {document.isHomePost && <DeleteHomePostButton docId={document.id} />}
      {document.staffDetails && document.type !== 'parent_input' && <DocumentActions docId={document.id} />}
    </>
  );
}

export function DocumentScreen({ docId }: { docId: string }): ReactElement {
  const { invalidateRoutes, getCollection } = useUserScope();
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const query = useRouteQuery('getDocument', { docId });
  const { padding } = useContentColumn('reading');
  const isPhone = useLayout() === 'phone';
  const refreshControl = useRefreshControl(() => invalidateRoutes(ENGAGEMENT_ROUTES));
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [replyTarget, setReplyTarget] = useState(
    () => getCollection(commentDraftCollection).store.getState()[docId]?.replyTarget ?? null,
  );
  const document = query.data;
  const acceptsComments = canWrite && document?.status === 'published';

  function handleCommentSent(): void {
    if (replyTarget === null) {
      // The next frame has the new comment's height.
      requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
    }
    setReplyTarget(null);
  }

  return (
    <Screen
      title={document?.title.trim() || 'Document'}
      headerTitle={null}
      background="surface"
      isScrollable={false}
      actions={document && <DocumentHeaderActions document={document} />}
      footer={
        acceptsComments && (
          <CommentComposer
            document={document}
            replyTarget={replyTarget}
            onCancelReply={() => setReplyTarget(null)}
            onSent={handleCommentSent}
          />
        )
      }
    >
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        <QueryBoundary query={query} subject="this document" skeleton={<DocumentSkeleton />}>
          {(loadedDocument) => (
            <Column gap={12}>
              {loadedDocument.media.some((item) => item.kind !== 'file') && (
                <View style={isPhone ? { marginHorizontal: -padding } : styles.roundedCarousel}>
                  <MediaCarousel media={loadedDocument.media} />
                </View>
              )}
              <DocumentArticle document={loadedDocument} />
              {loadedDocument.staffDetails && (
                <StaffDetailsCard document={loadedDocument} details={loadedDocument.staffDetails} />
              )}
              {loadedDocument.staffDetails && <PlanningSection document={loadedDocument} />}
              {loadedDocument.publishedAt !== null && (
                <EngagementSection document={loadedDocument} onReply={acceptsComments ? setReplyTarget : undefined} />
              )}
            </Column>
          )}
        </QueryBoundary>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 24 },
  roundedCarousel: { borderRadius: RADIUS.card, overflow: 'hidden' },
});

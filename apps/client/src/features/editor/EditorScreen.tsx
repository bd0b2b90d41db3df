import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useUserScope } from '../../app/contexts';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { useCreateContent } from '../documents/useCreateDraft';
import { useWorkingDocument } from '../documents/useWorkingDocument';
import { createBlankDocument } from '../documents/workingDocument';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { DocumentEditor } from './DocumentEditor';

interface Props {
  /** Omitted for a new document. */
  docId?: string;
}

export function EditorScreen({ docId }: Props): ReactElement {
  const { device, userId } = useUserScope();
  const navigation = useNavigation<NavigationProp<{ Editor: Props }, 'Editor'>>();
  const createContent = useCreateContent();
  const roomId = useRoomSelection().rooms[0]?.id ?? null;
  // A new document is stored with its first change, so opening the editor leaves no empty draft.
  const [blankDocument] = useState(() => createBlankDocument(device.createId(), userId, createContent({ roomId })));
  const query = useWorkingDocument(docId ?? blankDocument.id, docId === undefined);
  const storedDocId = query.data?.id;

  useEffect(() => {
    if (docId === undefined && storedDocId !== undefined) {
      navigation.setParams({ docId: storedDocId });
    }
  }, [navigation, docId, storedDocId]);

  const document = query.data ?? (docId === undefined ? blankDocument : undefined);
  if (document) {
    return <DocumentEditor key={document.id} storedDocument={document} />;
  }
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="75%" height={32} />
      <SkeletonBlock width="50%" height={36} radius={18} />
      <SkeletonBlock height={100} radius={14} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
  return (
    <Screen title="Edit document" background="surface">
      <QueryBoundary query={query} subject="this document" skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../app/contexts';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { DocumentStatusBadge } from '../reading/DocumentBadges';
import { PendingBadge } from '../sync/PendingBadge';
import type { Editor } from './useEditor';

function SaveState({ editor }: { editor: Editor }): ReactElement | null {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { document, hasPendingChanges, hasStorageError } = editor;
  if (hasStorageError) {
    return <Badge label="Not saved" tone="red" />;
  }
  if (document.failedEntry) {
    return <PendingBadge hasFailed />;
  }
  if (document.hasHeldEdit || (hasPendingChanges && document.status === 'published')) {
    return <Badge label="Edited" tone="amber" />;
  }
  if (document.hasUnsentWrites && (isOffline || document.isRetrying)) {
    return <PendingBadge />;
  }
  const isSaving = hasPendingChanges || document.hasUnsentWrites;
  if (!isSaving && document.isBlank) {
    return null;
  }
  return (
    <Row gap={4}>
      {!isSaving && <Check size={14} color={colors.textSecondary} />}
      <Text variant="caption" color="textSecondary">
        {isSaving ? 'Saving…' : 'Saved'}
      </Text>
    </Row>
  );
}

export function SaveStatus({
  editor,
  showsDocumentStatus,
}: {
  editor: Editor;
  showsDocumentStatus: boolean;
}): ReactElement {
  const { status, content, returnNote } = editor.document;
  return (
    <Row gap={12}>
      {showsDocumentStatus && (
        <DocumentStatusBadge
          status={status}
          staffOnly={content.staffOnly}
          isReturned={returnNote !== null}
          hasChildren={content.childIds.length > 0}
        />
      )}
      <SaveState editor={editor} />
    </Row>
  );
}

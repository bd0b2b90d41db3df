import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useUserScope } from '../../app/contexts';
import { RowGroup } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { DOCUMENT_ROUTE_NAMES } from './documentWrites';
import { discardEdit, getDisplayTitle, queueDeleteDraft } from './draftStore';
import { ReturnSheet } from './ReturnSheet';
import { useDocumentActions } from './useDocumentActions';
import type { WorkingDocument } from './workingDocument';

const CONFIRMATIONS = {
  archive: {
    title: 'Archive this document?',
    message: 'Families will no longer see it. You can restore it at any time.',
    confirmLabel: 'Archive',
  },
  restore: {
    title: 'Restore this document?',
    message: 'Everyone who could see it before will see it again.',
    confirmLabel: 'Restore',
  },
  delete: {
    title: 'Delete this draft?',
    message: 'Its text, photos and files will be deleted for good.',
    confirmLabel: 'Delete',
    isDestructive: true,
  },
  deleteArchived: {
    title: 'Delete this document?',
    message: 'Its text, photos, files and comments will be deleted for good.',
    confirmLabel: 'Delete',
    isDestructive: true,
  },
  discard: {
    title: 'Discard your edits?',
    message: 'The document goes back to its last saved version.',
    confirmLabel: 'Discard',
    isDestructive: true,
  },
};

type SheetAction = keyof typeof CONFIRMATIONS | 'return';

interface Props {
  document: WorkingDocument;
  onFinished(action: SheetAction): void;
  onClose(): void;
  /** Rows that come before the shared ones. */
  children: ReactNode;
}

export function DocumentActionsSheet({ document, onFinished, onClose, children }: Props): ReactElement {
  const scope = useUserScope();
  const actions = useDocumentActions(document);
  const [chosenAction, setChosenAction] = useState<SheetAction>();
  const archiveMutation = useRouteMutation('archiveDocument', {
    invalidates: DOCUMENT_ROUTE_NAMES,
    successMessage: 'Archived',
  });
  const restoreMutation = useRouteMutation('restoreDocument', {
    invalidates: DOCUMENT_ROUTE_NAMES,
    successMessage: 'Restored',
  });
  const deleteMutation = useRouteMutation('deleteArchivedDocument', {
    invalidates: ['listDocuments'],
    successMessage: 'Deleted',
  });
  const docId = document.id;

  function finishAction(action: SheetAction): void {
    onClose();
    onFinished(action);
  }

  if (chosenAction === 'return') {
    return <ReturnSheet docId={docId} onReturned={() => finishAction('return')} onClose={onClose} />;
  }
  if (chosenAction) {
    const onSuccess = (): void => finishAction(chosenAction);
    const confirmHandlers = {
      archive: () => archiveMutation.mutate({ docId }, { onSuccess }),
      restore: () => restoreMutation.mutate({ docId }, { onSuccess }),
      delete: () => void queueDeleteDraft(scope, document).then(onSuccess),
      deleteArchived: () => deleteMutation.mutate({ docId }, { onSuccess: () => finishAction('delete') }),
      discard: () => void discardEdit(scope, docId).then(onSuccess),
    };
    const isLoading = archiveMutation.isPending || restoreMutation.isPending || deleteMutation.isPending;
    return (
      <ConfirmSheet
        {...CONFIRMATIONS[chosenAction]}
        isLoading={isLoading}
        onConfirm={confirmHandlers[chosenAction]}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={getDisplayTitle(document.content)} onClose={onClose}>
      <RowGroup>
        {children}
        {actions.includes('return') && (
          <ListRow
            title="Return with a note"
            icon={CornerUpLeft}
            tone="amber"
            onPress={() => setChosenAction('return')}
          />
        )}
        {actions.includes('archive') && (
          <ListRow title="Archive" icon={Archive} tone="neutral" onPress={() => setChosenAction('archive')} />
        )}
        {actions.includes('restore') && (
          <ListRow title="Restore" icon={ArchiveRestore} onPress={() => setChosenAction('restore')} />
        )}
        {actions.includes('restore') && (
          <ListRow title="Delete for good" icon={Trash} tone="red" onPress={() => setChosenAction('deleteArchived')} />
        )}
        {document.hasHeldEdit && (
          <ListRow title="Discard my edits" icon={Undo2} tone="red" onPress={() => setChosenAction('discard')} />
        )}
        {actions.includes('delete') && !document.isBlank && (
          <ListRow title="Delete draft" icon={Trash} tone="red" onPress={() => setChosenAction('delete')} />
        )}
      </RowGroup>
    </Sheet>
  );
}

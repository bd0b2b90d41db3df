import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { DocumentActionsSheet } from './DocumentActionsSheet';
import { useDocumentActions } from './useDocumentActions';
import { useWorkingDocument } from './useWorkingDocument';
import type { WorkingDocument } from './workingDocument';

function ActionsButton({ document }: { document: WorkingDocument }): ReactElement | null {
  const navigator = useNavigator();
  const actions = useDocumentActions(document);
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) {
    return null;
  }

  function openEditor(): void {
    setIsOpen(false);
    navigator.open('Editor', { docId: document.id });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Document actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DocumentActionsSheet
          document={document}
          onFinished={(action) => action === 'delete' && navigator.goBack()}
          onClose={() => setIsOpen(false)}
        >
          {actions.includes('edit') && <ListRow title="Edit" icon={Pencil} onPress={openEditor} />}
          {actions.includes('publish') && <ListRow title="Review and publish" icon={Send} onPress={openEditor} />}
        </DocumentActionsSheet>
      )}
    </>
  );
}

/** The staff menu of a document. It renders nothing while the user has no action. */
export function DocumentActions({ docId }: { docId: string }): ReactElement | null {
  const document = useWorkingDocument(docId).data;
  return document ? <ActionsButton document={document} /> : null;
}

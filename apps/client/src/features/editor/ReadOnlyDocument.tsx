import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { DocumentActions } from '../documents/DocumentActions';
import type { WorkingDocument } from '../documents/workingDocument';
import { DocumentText } from './DocumentText';

/** The editor's address for someone who may not edit. It shows their unsent text too, so that they can copy it. */
export function ReadOnlyDocument({ document }: { document: WorkingDocument }): ReactElement {
  const isLapsed = useProfile().organisation.subscriptionAccess !== 'full';
  const reason =
    document.status === 'archived' ? 'This document is archived.' : 'You can read this document, but not edit it.';
  return (
    <Screen
      title="Document"
      background="surface"
      actions={!document.isBlank && <DocumentActions docId={document.id} />}
    >
      <Banner
        icon={Lock}
        tone="neutral"
        message={isLapsed ? 'Writing is paused until the subscription is renewed.' : reason}
      />
      {!document.isBlank && <DocumentText content={document.content} />}
    </Screen>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useUserRecords, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { cancelledPublishCollection } from '../documents/documentCollections';
import { recreateDraft } from '../documents/draftStore';
import { STORAGE_ERROR_MESSAGE, type Editor } from './useEditor';
import type { EditorCommands } from './useEditorCommands';

export function EditorNotices({ editor, commands }: { editor: Editor; commands: EditorCommands }): ReactElement {
  const scope = useUserScope();
  const navigator = useNavigator();
  const { id, status, returnNote, hasConflict, failedEntry } = editor.document;
  const isPublishCancelled = id in useUserRecords(cancelledPublishCollection) && status !== 'published';
  const isDeletedElsewhere = failedEntry?.routeName === 'saveDocument' && failedEntry.errorCode === 'not_found';

  async function saveAsNewDraft(): Promise<void> {
    const document = await editor.commit();
    if (document) {
      await recreateDraft(scope, document);
    }
  }

  return (
    <>
      {editor.hasStorageError && <Banner icon={CircleAlert} tone="red" message={STORAGE_ERROR_MESSAGE} />}
      {hasConflict && (
        <Banner
          icon={Copy}
          tone="amber"
          message="This was also changed on another device. Choose what to keep."
          onPress={() => commands.openSheet('conflict')}
        />
      )}
      {isDeletedElsewhere && (
        <Banner
          icon={CircleAlert}
          tone="amber"
          message="This draft was deleted on another device. Save your text as a new draft."
          onPress={() => void saveAsNewDraft()}
        />
      )}
      {failedEntry?.errorCode && !hasConflict && !isDeletedElsewhere && (
        <Banner
          icon={CircleAlert}
          tone="red"
          message={`Not sent. ${getErrorCodeMessage(failedEntry.errorCode)}`}
          onPress={() => navigator.open('WaitingToSend')}
        />
      )}
      {isPublishCancelled && (
        <Banner
          icon={CircleAlert}
          tone="red"
          message="Not published, because an upload didn’t finish. Retry or remove it, then publish again."
        />
      )}
      {status === 'draft' && returnNote !== null && (
        <Banner icon={MessageSquareText} tone="amber" message={`Returned with a note: ${returnNote}`} />
      )}
      {status === 'published' && (
        <Banner icon={Send} tone="green" message="Your edits stay on this device until you choose Save changes." />
      )}
    </>
  );
}

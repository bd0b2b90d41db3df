import { getPublishErrors, getSubmitErrors } from '@childcare/core/documents/publishCheck.ts';
import { useState } from 'react';
import { useIsOffline, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { isUnsent } from '../../sync/outboxEntry';
import { queuePublish, queueSave, queueSubmit } from '../documents/draftStore';
import type { WorkingDocument } from '../documents/workingDocument';
import { getMediaEntityKey } from '../media/mediaUploads';
import { STORAGE_ERROR_MESSAGE, type Editor } from './useEditor';

export type EditorSheet = 'publish' | 'preview' | 'actions' | 'conflict';

export interface EditorCommands {
  isRunning: boolean;
  openSheetName: EditorSheet | undefined;
  openSheet(sheetName: EditorSheet): void;
  closeSheet(): void;
  save(): void;
  submit(): void;
  publish(): void;
}

export function useEditorCommands({ session, commit, readBody }: Editor): EditorCommands {
  const scope = useUserScope();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const [isRunning, setIsRunning] = useState(false);
  const [openSheetName, setOpenSheetName] = useState<EditorSheet>();
  const { feedback } = scope.device;

  function run(command: () => Promise<void>): void {
    setIsRunning(true);
    command()
      .catch((error: unknown) => {
        console.warn('an editor command could not be stored', error);
        feedback.showToast(STORAGE_ERROR_MESSAGE, 'error');
      })
      .finally(() => setIsRunning(false));
  }

  /** An unresolved conflict comes before every write. */
  function runWrite(check: Parameters<Editor['commit']>[0], write: (document: WorkingDocument) => Promise<void>): void {
    run(async () => {
      const document = await commit(check);
      setOpenSheetName(document?.hasConflict ? 'conflict' : undefined);
      if (document && !document.hasConflict) {
        await write(document);
      }
    });
  }

  function closeEditor(message: string): void {
    feedback.showToast(message, 'success');
    navigator.goBack();
  }

  async function save({ id, status, content, version, hasHeldEdit, isBlank }: WorkingDocument): Promise<void> {
    if (hasHeldEdit || isBlank) {
      await queueSave(scope, id, { content, expectedVersion: version });
    }
    closeEditor(status === 'draft' ? 'Draft saved' : 'Changes saved');
  }

  async function submit(document: WorkingDocument): Promise<void> {
    await queueSubmit(scope, document);
    const isFiled = document.content.staffOnly && document.content.childIds.length === 0;
    const sentMessage = isFiled ? 'Filed for staff' : 'Submitted for review';
    closeEditor(isOffline ? 'Will submit when you’re online' : sentMessage);
  }

  async function publish(document: WorkingDocument): Promise<void> {
    const mediaKeys = document.content.media.map((item) => getMediaEntityKey(item.id));
    const uploads = scope.outbox
      .listEntries(scope.userId)
      .filter((entry) => isUnsent(entry) && mediaKeys.includes(entry.entityKey));
    if (uploads.some((entry) => entry.status === 'failed')) {
      feedback.showToast('Retry or remove the failed upload first', 'error');
      return;
    }
    await queuePublish(scope, document);
    feedback.playHaptic('success');
    const sentMessage = uploads.length > 0 ? 'Will publish once uploads finish' : 'Publishing now';
    closeEditor(isOffline ? 'Will publish when you’re online' : sentMessage);
  }

  function openSheet(sheetName: EditorSheet): void {
    if (sheetName === 'publish' || sheetName === 'preview') {
      runWrite(getPublishErrors, async () => setOpenSheetName(sheetName));
      return;
    }
    run(async () => {
      await readBody();
      await session.flush();
      setOpenSheetName(sheetName);
    });
  }

  return {
    isRunning,
    openSheetName,
    openSheet,
    closeSheet: () => setOpenSheetName(undefined),
    save: () => runWrite(session.getDocument().status === 'published' ? getPublishErrors : undefined, save),
    submit: () => runWrite(getSubmitErrors, submit),
    publish: () => runWrite(getPublishErrors, publish),
  };
}

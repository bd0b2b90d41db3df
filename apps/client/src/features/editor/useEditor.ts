import { getContentErrors, type ContentErrors } from '@childcare/core/documents/contentErrors.ts';
import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { PublishErrors } from '@childcare/core/documents/publishCheck.ts';
import { parseEditorOutput } from '@childcare/core/richText/editorOutput.ts';
import { useEffect, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useUserScope } from '../../app/contexts';
import type { WorkingDocument } from '../documents/workingDocument';
import type { RichTextEditorHandle } from '../richText/richTextEditorProps';
import { createEditSession, type EditSession } from './editSession';

const UNREADABLE_BODY_MESSAGE = 'Couldn’t read the text. Try again.';
export const STORAGE_ERROR_MESSAGE = 'Couldn’t save on this device. Free some space and try again.';

type ContentCheck = (content: DocumentContent) => PublishErrors;

export interface Editor {
  session: EditSession;
  /** Includes the changes that are not stored yet. */
  document: WorkingDocument;
  hasPendingChanges: boolean;
  hasStorageError: boolean;
  errors: ContentErrors;
  /** Copies the rich-text editor's content into the document. Resolves to false if that failed. */
  readBody(): Promise<boolean>;
  /** Stores everything typed so far and runs `check`. Resolves to undefined after showing what is wrong. */
  commit(check?: ContentCheck): Promise<WorkingDocument | undefined>;
}

export function useEditor(storedDocument: WorkingDocument, bodyRef: RefObject<RichTextEditorHandle | null>): Editor {
  const scope = useUserScope();
  const [session] = useState(() => createEditSession(scope, storedDocument));
  const { edit, hasStorageError } = useStore(session.store);
  const [isBodyUnreadable, setIsBodyUnreadable] = useState(false);
  // The last check stays active, so that each message disappears once its field is filled.
  const [lastCommit, setLastCommit] = useState<{ check?: ContentCheck }>({});
  const content = edit?.content ?? storedDocument.content;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void session.flush());
    return () => {
      subscription.remove();
      void session.flush();
    };
  }, [session]);

  // A template, a conflict choice or another device changed the body.
  useEffect(() => session.loadEditorBody(session.getDocument().content.body), [session, content.body]);

  async function readBody(): Promise<boolean> {
    if (!bodyRef.current) {
      return true;
    }
    const body = await bodyRef.current.readContent().then(parseEditorOutput, () => null);
    if (body) {
      session.setEditorBody(body);
    }
    setIsBodyUnreadable(body === null);
    return body !== null;
  }

  async function findCommitError(check: ContentCheck | undefined): Promise<string | undefined> {
    const isBodyRead = await readBody();
    if (!(await session.flush())) {
      return STORAGE_ERROR_MESSAGE;
    }
    if (!isBodyRead) {
      return UNREADABLE_BODY_MESSAGE;
    }
    setLastCommit({ check });
    const currentContent = session.getDocument().content;
    return Object.values({ ...check?.(currentContent), ...getContentErrors(currentContent) })[0];
  }

  async function commit(check?: ContentCheck): Promise<WorkingDocument | undefined> {
    const message = await findCommitError(check);
    if (message !== undefined) {
      scope.device.feedback.showToast(message, 'error');
      return undefined;
    }
    return session.getDocument();
  }

  return {
    session,
    document: { ...storedDocument, content },
    hasPendingChanges: edit !== undefined,
    hasStorageError,
    errors: {
      ...lastCommit.check?.(content),
      ...getContentErrors(content),
      ...(isBodyUnreadable && { body: UNREADABLE_BODY_MESSAGE }),
    },
    readBody,
    commit,
  };
}

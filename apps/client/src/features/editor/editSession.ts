import { applyAutomaticTags } from '@childcare/core/documents/automaticTags.ts';
import { getContentErrors } from '@childcare/core/documents/contentErrors.ts';
import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { RichText } from '@childcare/core/richText/richText.ts';
import { parseRichText } from '@childcare/core/richText/richTextField.ts';
import { createStore, type StoreApi } from 'zustand';
import type { UserScope } from '../../app/userScope';
import type { DocumentEdit } from '../documents/documentCollections';
import { getWorkingDocument, holdEdit, queueSave } from '../documents/draftStore';
import type { WorkingDocument } from '../documents/workingDocument';

const AUTOSAVE_DELAY_MS = 1000;

interface EditSessionState {
  /** Changes that are not stored on the device yet. */
  edit: DocumentEdit | undefined;
  /** What the rich-text editor shows. */
  editorBody: RichText;
  /** Increments when the rich-text editor must load `editorBody` anew. */
  editorKey: number;
  hasStorageError: boolean;
}

/** The changes of one open editor, between a keystroke and the device's storage. */
export interface EditSession {
  store: StoreApi<EditSessionState>;
  getDocument(): WorkingDocument;
  change(changes: Partial<DocumentContent>): void;
  /** Records what the author typed. */
  setEditorBody(body: RichText): void;
  /** Makes the rich-text editor show `body`, if it does not already. */
  loadEditorBody(body: RichText): void;
  /** Stores pending changes now. Resolves to false if the device's storage refused them. */
  flush(): Promise<boolean>;
}

/** PostgreSQL reorders JSON keys; parsing restores one order. */
function isSameBody(first: RichText, second: RichText): boolean {
  return first === second || JSON.stringify(parseRichText(first)) === JSON.stringify(parseRichText(second));
}

export function createEditSession(scope: UserScope, initialDocument: WorkingDocument): EditSession {
  const docId = initialDocument.id;
  const store = createStore<EditSessionState>(() => ({
    edit: undefined,
    editorBody: initialDocument.content.body,
    editorKey: 0,
    hasStorageError: false,
  }));
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve(true);

  function getDocument(): WorkingDocument {
    const document = getWorkingDocument(scope, docId) ?? initialDocument;
    const { edit } = store.getState();
    return edit ? { ...document, content: edit.content, version: edit.expectedVersion } : document;
  }

  async function storeEdit(): Promise<boolean> {
    const { edit } = store.getState();
    if (!edit) {
      return true;
    }
    const { status, hasConflict } = getDocument();
    const isHeld = status === 'published' || hasConflict || Object.keys(getContentErrors(edit.content)).length > 0;
    try {
      await (isHeld ? holdEdit(scope, docId, edit) : queueSave(scope, docId, edit));
    } catch (error) {
      console.warn(`edit of docId ${docId} could not be stored`, error);
      store.setState({ hasStorageError: true });
      return false;
    }
    store.setState((state) => ({ edit: state.edit === edit ? undefined : state.edit, hasStorageError: false }));
    return true;
  }

  function flush(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    lastFlush = lastFlush.then(storeEdit);
    return lastFlush;
  }

  function change(changes: Partial<DocumentContent>, editorState?: Pick<EditSessionState, 'editorBody'>): void {
    const { content, version } = getDocument();
    const edit = { content: applyAutomaticTags({ ...content, ...changes }), expectedVersion: version };
    store.setState({ edit, ...editorState });
    // Not reset by later changes, so that continuous typing is stored too.
    autosaveTimer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  return {
    store,
    getDocument,
    flush,
    change: (changes) => change(changes),
    setEditorBody(body) {
      if (!isSameBody(body, store.getState().editorBody)) {
        change({ body }, { editorBody: body });
      }
    },
    loadEditorBody(body) {
      if (!isSameBody(body, store.getState().editorBody)) {
        store.setState(({ editorKey }) => ({ editorBody: body, editorKey: editorKey + 1 }));
      }
    },
  };
}

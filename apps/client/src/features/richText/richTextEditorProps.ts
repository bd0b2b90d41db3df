import type { RichText } from '@childcare/core/richText/richText.ts';
import type { Ref } from 'react';

export type Format = 'bold' | 'italic' | 'heading' | 'bulletList' | 'orderedList' | 'blockquote';

export interface SelectionState {
  activeFormats: Record<Format, boolean>;
  /** The address of the link at the selection. */
  linkHref: string | undefined;
  hasSelectedText: boolean;
}

export interface RichTextEditorHandle {
  /** The editor's current ProseMirror JSON, unvalidated. Rejects if the editor does not answer. */
  readContent(): Promise<object>;
  toggleFormat(format: Format): void;
  /** An empty `href` removes the link. */
  setLink(href: string): void;
  undo(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  label: string;
  /** Read once. To replace the content, change the component's `key`. */
  initialContent: RichText;
  css: string;
  onChange(): void;
  onSelectionChange(state: SelectionState): void;
  /** Phones only, because a WebView cannot scroll its parent: the caret's distance from the editor's top edge, or 0. */
  onCaretMove(caretBottom: number): void;
}

import { lazy, Suspense, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { RichTextEditorProps } from './richTextEditorProps';

// Families never edit, so tiptap stays out of the first download.
const TiptapEditor = lazy(() => import('./TiptapEditor'));

export function RichTextEditor(props: RichTextEditorProps): ReactNode {
  return (
    <Suspense fallback={<ActivityIndicator aria-label="Loading the editor" />}>
      <TiptapEditor {...props} />
    </Suspense>
  );
}

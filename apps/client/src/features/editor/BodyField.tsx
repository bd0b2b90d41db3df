import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useRouteQuery } from '../../api/useRouteQuery';
import { FieldError } from '../../ui/Field';
import { Column } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { createEditorCss } from '../richText/createEditorCss';
import { RichTextEditor } from '../richText/RichTextEditor';
import type { RichTextEditorProps } from '../richText/richTextEditorProps';
import type { Editor } from './useEditor';

interface Props extends Pick<RichTextEditorProps, 'onSelectionChange' | 'onCaretMove'> {
  editor: Editor;
  editorRef: RichTextEditorProps['ref'];
}

export function BodyField({ editor, editorRef, ...editorProps }: Props): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const { editorBody, editorKey } = useStore(editor.session.store);
  const template = useRouteQuery('listTemplates', {}).data?.templates.find(
    ({ id }) => id === editor.document.content.templateId,
  );
  // Android's WebView and browsers apply the user's text size themselves.
  const css = createEditorCss(theme, editorBody, template?.bodySkeleton ?? [], Platform.OS === 'ios' ? fontScale : 1);
  return (
    <Column gap={6}>
      <FieldError message={editor.errors.body} />
      <RichTextEditor
        key={editorKey}
        ref={editorRef}
        label="Text"
        initialContent={editorBody}
        css={css}
        onChange={() => void editor.readBody()}
        {...editorProps}
      />
    </Column>
  );
}

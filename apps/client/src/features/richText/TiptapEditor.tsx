import { EditorContent, useEditor, type ChainedCommands, type Editor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useImperativeHandle, type ReactNode } from 'react';
import type { Format, RichTextEditorProps, SelectionState } from './richTextEditorProps';

// Only the nodes and marks that the server accepts, so that pasted formatting is reduced to them.
const EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    strike: false,
    underline: false,
    trailingNode: false,
    link: { openOnClick: false, defaultProtocol: 'https' },
  }),
];

const TOGGLES: Record<Format, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain) => chain.toggleBlockquote(),
};

function getSelectionState(editor: Editor): SelectionState {
  return {
    activeFormats: {
      bold: editor.isActive('bold'),
      italic: editor.isActive('italic'),
      heading: editor.isActive('heading'),
      bulletList: editor.isActive('bulletList'),
      orderedList: editor.isActive('orderedList'),
      blockquote: editor.isActive('blockquote'),
    },
    linkHref: editor.getAttributes('link').href,
    hasSelectedText: !editor.state.selection.empty,
  };
}

export default function TiptapEditor(props: RichTextEditorProps): ReactNode {
  const { ref, label, initialContent, css, onChange, onSelectionChange } = props;
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: initialContent,
    editorProps: { attributes: { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true' } },
    onUpdate: () => onChange(),
    onTransaction: (event) => onSelectionChange(getSelectionState(event.editor)),
  });

  useImperativeHandle(ref, () => ({
    readContent: async () => editor.getJSON(),
    toggleFormat: (format) => TOGGLES[format](editor.chain().focus()).run(),
    setLink(href) {
      const chain = editor.chain().focus().extendMarkRange('link');
      (href === '' ? chain.unsetLink() : chain.setLink({ href })).run();
    },
    undo: () => editor.chain().focus().undo().run(),
  }));

  return (
    <>
      <style>{css}</style>
      <EditorContent editor={editor} />
    </>
  );
}

import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import type { WebViewMessageEvent } from 'react-native-webview';
import type { Format, RichTextEditorProps } from './richTextEditorProps';

const READ_TIMEOUT_MS = 3000;

// Only the nodes and marks that the server accepts, so that pasted formatting is reduced to them.
const BRIDGES = [
  CoreBridge,
  HistoryBridge,
  BoldBridge,
  ItalicBridge,
  LinkBridge,
  HeadingBridge,
  BulletListBridge,
  OrderedListBridge,
  ListItemBridge,
  BlockquoteBridge,
  HardBreakBridge,
];

// Reports 0 without focus. The range has no rectangle in an empty paragraph, so the paragraph's is used.
const REPORT_CARET_SCRIPT = `document.onselectionchange = window.onblur = window.onfocus = () => {
  const selection = getSelection();
  const hasCaret = document.hasFocus() && selection.rangeCount > 0;
  const bottom = hasCaret && (selection.getRangeAt(0).getBoundingClientRect().bottom || selection.focusNode.getBoundingClientRect?.().bottom);
  ReactNativeWebView.postMessage(JSON.stringify({ type: 'caret', payload: bottom || 0 }));
}; true;`;

function rejectAfterTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const error = new Error(`the editor's WebView did not answer within ${READ_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), READ_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const { ref, label, initialContent, css, onChange, onSelectionChange, onCaretMove } = props;
  // iOS loads the page twice, and each load needs the injected style and script.
  const [loadCount, setLoadCount] = useState(0);
  const editor = useEditorBridge({
    bridgeExtensions: BRIDGES,
    initialContent,
    dynamicHeight: true,
    disableColorHighlight: true,
    onChange,
  });
  const state = useBridgeState(editor);

  useImperativeHandle(ref, () => {
    const toggles: Record<Format, () => void> = {
      bold: editor.toggleBold,
      italic: editor.toggleItalic,
      heading: () => editor.toggleHeading(2),
      bulletList: editor.toggleBulletList,
      orderedList: editor.toggleOrderedList,
      blockquote: editor.toggleBlockquote,
    };
    return {
      readContent: () => rejectAfterTimeout(editor.getJSON()),
      toggleFormat: (format) => toggles[format](),
      setLink: editor.setLink,
      undo: editor.undo,
    };
  });

  const preparePage = useEffectEvent(() => {
    // injectCSS pastes its argument into a template literal.
    editor.injectCSS(css.replace(/[\\`$]/g, '\\$&'));
    editor.injectJS(REPORT_CARET_SCRIPT);
  });
  useEffect(() => preparePage(), [css, loadCount]);

  const reportSelection = useEffectEvent(() =>
    onSelectionChange({
      activeFormats: {
        bold: state.isBoldActive,
        italic: state.isItalicActive,
        heading: state.headingLevel !== undefined,
        bulletList: state.isBulletListActive,
        orderedList: state.isOrderedListActive,
        blockquote: state.isBlockquoteActive,
      },
      linkHref: state.activeLink,
      hasSelectedText: state.canSetLink,
    }),
  );
  useEffect(() => reportSelection(), [state]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const { type, payload } = JSON.parse(nativeEvent.data) as { type: string; payload: number };
    if (type === 'caret') {
      onCaretMove(payload);
    }
  }

  return (
    <RichText
      editor={editor}
      aria-label={label}
      style={{ backgroundColor: 'transparent' }}
      exclusivelyUseCustomOnMessage={false}
      onMessage={handleMessage}
      onLoad={() => setLoadCount((count) => count + 1)}
    />
  );
}

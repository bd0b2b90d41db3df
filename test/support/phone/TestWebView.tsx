import { createRichText, getPlainText } from '@childcare/core/richText/richText.ts';
import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';

/** Set `isAnswering` to false for a page that ignores requests, and `reportsChanges` for one whose events are late. */
export const webViewControls = { isAnswering: true, reportsChanges: true };

/** Stands in for the editor's WebView: a text input that answers tentap's messages as its page does. */
export function WebView({ ref, onMessage, injectedJavaScriptBeforeContentLoaded, 'aria-label': label }) {
  const [content, setContent] = useState(() =>
    JSON.parse(injectedJavaScriptBeforeContentLoaded.match(/window\.initialContent = (.*); +window\.editable/)[1]),
  );
  const contentRef = useRef(content);
  const sendToApp = (type, payload?) => onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  useImperativeHandle(ref, () => ({
    injectJavaScript() {},
    postMessage(message) {
      const action = JSON.parse(message).payload;
      if (action.type === 'get-json' && webViewControls.isAnswering) {
        setTimeout(() =>
          sendToApp('send-json-back', { content: contentRef.current, messageId: action.payload.messageId }),
        );
      }
    },
  }));

  function changeText(text) {
    contentRef.current = createRichText(text);
    setContent(contentRef.current);
    if (webViewControls.reportsChanges) {
      sendToApp('content-update');
    }
  }

  return <TextInput aria-label={label} multiline value={getPlainText(content)} onChangeText={changeText} />;
}

import { messageTextField, type Conversation } from '@childcare/core/messages/conversation.ts';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { ValidationError } from 'yup';
import { useIsOffline, useProfile, useUserScope } from '../../app/contexts';
import { useEnqueue } from '../../sync/useOutbox';
import { ComposerField } from '../../ui/ComposerField';
import { useLayout } from '../../ui/layout';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { messageDraftCollection } from './messageDraftCollection';
import { sendMessageWrite } from './sendMessageWrite';
import { TYPING_REPORT_INTERVAL_MS } from './useConversation';

/** Only a browser reports `shiftKey`. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as { key: string; shiftKey?: boolean; isComposing?: boolean };
  return key === 'Enter' && shiftKey === false && !isComposing;
}

function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const { api, device, getCollection } = useUserScope();
  const conversationId = conversation.id;
  const drafts = getCollection(messageDraftCollection);
  const enqueueMessage = useEnqueue(sendMessageWrite);
  const isOffline = useIsOffline();
  const sendsOnEnter = useLayout() === 'computer';
  const typingReportedAt = useRef(0);
  const [text, setText] = useState(() => drafts.store.getState()[conversationId] ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSending, setIsSending] = useState(false);

  function storeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
    void (nextText === '' ? drafts.remove(conversationId) : drafts.put(conversationId, nextText));
  }

  function changeText(nextText: string): void {
    storeText(nextText);
    if (nextText !== '' && !isOffline && device.getTime() - typingReportedAt.current >= TYPING_REPORT_INTERVAL_MS) {
      typingReportedAt.current = device.getTime();
      api.reportTyping({ conversationId }).catch(() => undefined);
    }
  }

  async function sendMessage(): Promise<void> {
    setIsSending(true);
    try {
      const input = { conversationId, messageId: device.createId(), text: messageTextField.validateSync(text) };
      await enqueueMessage(input, { label: `Message to ${conversation.user.name}` });
      typingReportedAt.current = 0;
      storeText('');
    } catch (error) {
      setErrorMessage(
        ValidationError.isError(error) ? error.message : 'Couldn’t save your message on this device. Try again.',
      );
    }
    setIsSending(false);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (sendsOnEnter && isSendKey(event) && !isSending) {
      event.preventDefault();
      void sendMessage();
    }
  }

  return (
    <Column gap={6}>
      {errorMessage && (
        <Text variant="caption" color="error" role="alert">
          {errorMessage}
        </Text>
      )}
      <ComposerField
        aria-label="Message"
        placeholder={`Message ${conversation.user.name.split(' ')[0]}…`}
        value={text}
        onChangeText={changeText}
        onKeyPress={handleKeyPress}
        sendLabel="Send message"
        isSending={isSending}
        onSend={() => void sendMessage()}
      />
    </Column>
  );
}

export function MessageComposer({ conversation }: { conversation: Conversation }): ReactElement {
  const { role, organisation } = useProfile();
  if (conversation.isWritable && organisation.subscriptionAccess === 'full') {
    return <Composer conversation={conversation} />;
  }
  const { user, child } = conversation;
  const departureText =
    role === 'parent' ? `is no longer in ${child.name}’s room` : `is no longer linked to ${child.name}`;
  return (
    <Text variant="caption" color="textSecondary" isCentered style={{ paddingVertical: 6 }}>
      {conversation.isWritable
        ? 'Messages can’t be sent while the subscription is inactive.'
        : `${user.name} ${departureText}. You can still read this conversation.`}
    </Text>
  );
}

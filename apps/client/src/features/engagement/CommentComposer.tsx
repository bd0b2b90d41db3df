import { commentTextField, type Comment } from '@childcare/core/engagement/comment.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ValidationError } from 'yup';
import { useUserScope } from '../../app/contexts';
import { useEnqueue } from '../../sync/useOutbox';
import { IconButton } from '../../ui/Button';
import { ComposerField } from '../../ui/ComposerField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { commentDraftCollection } from './commentDraftCollection';
import { addCommentWrite } from './engagementWrites';

interface Props {
  document: DocumentView;
  replyTarget: Comment | null;
  onCancelReply(): void;
  onSent(): void;
}

/** Tells staff who will read what they are writing. */
function describeAudience({ staffDetails }: DocumentView, replyTarget: Comment | null): string {
  if (replyTarget?.familyUser) {
    return `Only ${replyTarget.familyUser.name} and staff will see your reply.`;
  }
  const readers = staffDetails?.staffOnly ? 'Only staff' : 'Every tagged child’s family';
  return `${readers} will see ${replyTarget ? `your reply to ${replyTarget.author.name}` : 'this comment'}.`;
}

export function CommentComposer({ document, replyTarget, onCancelReply, onSent }: Props): ReactElement {
  const scope = useUserScope();
  const drafts = scope.getCollection(commentDraftCollection);
  const enqueueComment = useEnqueue(addCommentWrite);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState(() => drafts.store.getState()[document.id]?.text ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSending, setIsSending] = useState(false);

  useEffect(() => {
    if (replyTarget) {
      inputRef.current?.focus();
    }
  }, [replyTarget]);

  useEffect(() => {
    void (text === '' ? drafts.remove(document.id) : drafts.put(document.id, { text, replyTarget }));
  }, [drafts, document.id, text, replyTarget]);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  async function sendComment(): Promise<void> {
    const input = { docId: document.id, commentId: scope.device.createId(), parentCommentId: replyTarget?.id ?? null };
    setIsSending(true);
    try {
      await enqueueComment(
        { ...input, text: commentTextField.validateSync(text) },
        { label: `Comment on “${document.title}”` },
      );
      changeText('');
      onSent();
    } catch (error) {
      setErrorMessage(
        ValidationError.isError(error) ? error.message : 'Couldn’t save your comment on this device. Try again.',
      );
    }
    setIsSending(false);
  }

  return (
    <Column gap={6}>
      {document.staffDetails && (replyTarget || text !== '') && (
        <Row>
          <Text variant="caption" color="textSecondary" aria-live="polite" style={{ flex: 1 }}>
            {describeAudience(document, replyTarget)}
          </Text>
          {replyTarget && (
            <IconButton icon={X} label="Cancel reply" onPress={onCancelReply} style={{ marginVertical: -10 }} />
          )}
        </Row>
      )}
      {errorMessage && (
        <Text variant="caption" color="error" role="alert">
          {errorMessage}
        </Text>
      )}
      <ComposerField
        ref={inputRef}
        aria-label="Comment"
        placeholder={replyTarget ? 'Write a reply…' : 'Add a comment…'}
        value={text}
        onChangeText={changeText}
        sendLabel="Send comment"
        isSending={isSending}
        onSend={() => void sendComment()}
      />
    </Column>
  );
}

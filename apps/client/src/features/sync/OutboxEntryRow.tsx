import { formatTime } from '@childcare/core/dates/formatDate.ts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile, useUserScope } from '../../app/contexts';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { MAX_UPLOAD_TRY_COUNT } from '../../sync/sendEntry';
import { useUploadProgress } from '../../sync/useOutbox';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MediaImage } from '../media/MediaImage';
import { MEDIA_KIND_LABELS } from '../media/mediaLabels';
import { getTimeZone } from '../rooms/serviceDetails';
import { getEntryText } from './getEntryText';
import { PendingBadge } from './PendingBadge';

function FailureDetails({ entry, errorCode }: { entry: OutboxEntry; errorCode: string }): ReactElement {
  const scope = useUserScope();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [showsText, setShowsText] = useState(false);
  const text = getEntryText(entry);
  const isOutOfTries = entry.filePath !== null && entry.failedAttemptCount >= MAX_UPLOAD_TRY_COUNT;

  return (
    <>
      <Text variant="caption" color="error">
        {isOutOfTries ? `Tried ${MAX_UPLOAD_TRY_COUNT} times` : getErrorCodeMessage(errorCode)}
      </Text>
      <Row wraps gap={4} style={{ paddingVertical: 6 }}>
        <Button label="Retry" variant="secondary" isCompact onPress={() => void scope.outbox.retry(entry.id)} />
        {text !== '' && (
          <Button
            label={showsText ? 'Hide text' : 'Show text'}
            variant="text"
            isCompact
            onPress={() => setShowsText(!showsText)}
          />
        )}
        <Button
          label="Discard"
          aria-label={`Discard: ${entry.label}`}
          variant="text"
          isCompact
          onPress={() => setIsDiscarding(true)}
        />
      </Row>
      {showsText && (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this change?"
          message={`“${entry.label}” will be removed from this device and never sent.`}
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => void scope.outbox.discard(entry, scope)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

function renderThumbnail({ routeName, input, label }: OutboxEntry): ReactElement | undefined {
  if (routeName !== 'uploadMedia' || label !== MEDIA_KIND_LABELS.photo) {
    return undefined;
  }
  const { mediaId } = input as OutboxEntry<'uploadMedia'>['input'];
  return (
    <MediaImage
      media={{ id: mediaId, kind: 'photo' }}
      variant="thumbnail"
      style={{ width: 44, height: 44, borderRadius: 13 }}
    />
  );
}

export function OutboxEntryRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const timeZone = getTimeZone(useProfile());
  const progress = useUploadProgress(entry.id);
  const rowProps = {
    title: entry.label,
    icon: CloudUpload,
    tone: entry.status === 'failed' ? 'red' : 'blue',
    leading: renderThumbnail(entry),
  } as const;

  if (progress !== undefined) {
    return (
      <ListRow
        {...rowProps}
        trailing={
          <Text variant="caption" color="textSecondary">
            {Math.round(progress * 100)}%
          </Text>
        }
      >
        <ProgressBar label={entry.label} fraction={progress} />
      </ListRow>
    );
  }
  if (entry.errorCode === null) {
    return <ListRow {...rowProps} subtitle={formatTime(entry.createdAt, timeZone)} trailing={<PendingBadge />} />;
  }
  return (
    <ListRow {...rowProps}>
      <FailureDetails entry={entry} errorCode={entry.errorCode} />
    </ListRow>
  );
}

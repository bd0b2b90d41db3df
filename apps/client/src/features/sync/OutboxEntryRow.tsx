import { formatTime } from '@childcare/core/dates/formatDate.ts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile, useUserScope } from '../../app/contexts';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { MAX_UPLOAD_TRY_COUNT } from '../../sync/sendEntry';
import { useUploadProgress } from '../../sync/useOutbox';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getTimeZone } from '../rooms/serviceDetails';
import { PendingBadge } from './PendingBadge';

export function OutboxEntryRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const scope = useUserScope();
  const timeZone = getTimeZone(useProfile());
  const progress = useUploadProgress(entry.id);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const rowProps = { title: entry.label, icon: CloudUpload, tone: entry.status === 'failed' ? 'red' : 'blue' } as const;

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
  const isOutOfTries = entry.filePath !== null && entry.failedAttemptCount >= MAX_UPLOAD_TRY_COUNT;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row gap={0}>
          <Button label="Retry" variant="secondary" isCompact onPress={() => void scope.outbox.retry(entry.id)} />
          <IconButton
            icon={Trash}
            label={`Discard: ${entry.label}`}
            onPress={() => setIsDiscarding(true)}
            style={{ marginRight: -8 }}
          />
        </Row>
      }
    >
      <Text variant="caption" color="error">
        {isOutOfTries ? `Tried ${MAX_UPLOAD_TRY_COUNT} times` : getErrorCodeMessage(entry.errorCode)}
      </Text>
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
    </ListRow>
  );
}

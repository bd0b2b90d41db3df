import { getShortName } from '@childcare/core/people/child.ts';
import type { FollowUp } from '@childcare/core/planning/followUp.ts';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { isUnsent } from '../../sync/outboxEntry';
import { useEnqueue, useOutboxEntries } from '../../sync/useOutbox';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getDocumentEntityKey } from '../documents/documentEntries';
import { useCreateDraft } from '../documents/useCreateDraft';
import { useChosenOutcomes } from '../frameworks/OutcomesField';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { PendingBadge } from '../sync/PendingBadge';
import { FollowUpSheet } from './FollowUpSheet';
import { linkFollowUpWrite } from './followUpWrites';

/** Starts an observation with the follow-up's title, children and outcomes, and links it back. */
function DocumentButton({ followUp, childIds }: { followUp: FollowUp; childIds: string[] }): ReactElement {
  const { followUpId, title, roomId, outcomeIds } = followUp;
  const { queryClient, device } = useUserScope();
  const navigator = useNavigator();
  const createDraft = useCreateDraft();
  const enqueueLink = useEnqueue(linkFollowUpWrite);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const docId = await createDraft({ type: 'observation', title, roomId, childIds, outcomeIds });
      // The editor shows "Follows on from" before the server knows of the draft.
      queryClient.setQueryData(['listDocumentFollowUps', { docId }], { followUps: [followUp] });
      const prerequisiteKeys = [getDocumentEntityKey(docId)];
      await enqueueLink({ followUpId, docId }, { label: `Link “${title}” to its follow-up`, prerequisiteKeys });
      navigator.open('Editor', { docId });
    },
    onError: (error) => device.feedback.showToast(getErrorMessage(error), 'error'),
  });
  return <Button label="Document it" variant="secondary" isCompact isLoading={isPending} onPress={() => mutate()} />;
}

function SourceLink({ docId, title }: { docId: string; title: string }): ReactElement {
  const navigator = useNavigator();
  const { colors } = useTheme();
  return (
    <Touchable role="link" style={styles.source} onPress={() => navigator.open('Document', { docId })}>
      <CornerDownRight size={16} color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.sourceText}>
        Follows on from “{title}”
      </Text>
    </Touchable>
  );
}

interface Props {
  followUp: FollowUp;
  /** Shown above the title, under the source document. The card then has no link to that document. */
  dateLabel?: string;
}

export function FollowUpCard({ followUp, dateLabel }: Props): ReactElement {
  const { followUpId, title, notes, sourceDocId, sourceTitle, docIds } = followUp;
  const navigator = useNavigator();
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const [isEditing, setIsEditing] = useState(false);
  const children = (useRoomChildren([followUp.roomId]).data ?? []).filter(({ id }) => followUp.childIds.includes(id));
  const outcomes = useChosenOutcomes(followUp.outcomeIds);
  const unsentSave = useOutboxEntries('saveFollowUp').find(
    (entry) => entry.input.followUpId === followUpId && isUnsent(entry),
  );
  const unsentLink = useOutboxEntries('linkFollowUpDocument').find(
    (entry) => entry.input.followUpId === followUpId && isUnsent(entry),
  );
  const unsentEntry = unsentSave ?? unsentLink;
  const childNames = followUp.childIds.length === 0 ? 'Whole room' : children.map(getShortName).join(', ');
  const docId = docIds.at(-1);

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Column fills gap={2}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {[dateLabel, childNames].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {canWrite && (
          <IconButton icon={Pencil} label={`Edit ${title}`} style={styles.edit} onPress={() => setIsEditing(true)} />
        )}
      </Row>
      {notes !== '' && <Text>{notes}</Text>}
      {(outcomes.length > 0 || unsentEntry) && (
        <Row gap={6} wraps>
          {outcomes.map(({ id, code }) => (
            <Badge key={id} label={code} tone="green" />
          ))}
          {unsentEntry && <PendingBadge hasFailed={unsentEntry.status === 'failed'} />}
        </Row>
      )}
      <Row wraps>
        {dateLabel === undefined && sourceTitle !== null && <SourceLink docId={sourceDocId} title={sourceTitle} />}
        {docId !== undefined && (
          <Button
            label="Documented"
            icon={Check}
            variant="text"
            isCompact
            onPress={() => (unsentLink ? navigator.open('Editor', { docId }) : navigator.open('Document', { docId }))}
          />
        )}
        {docId === undefined && canWrite && (
          <DocumentButton followUp={followUp} childIds={children.map(({ id }) => id)} />
        )}
      </Row>
      {isEditing && <FollowUpSheet followUp={followUp} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  heading: { alignItems: 'flex-start' },
  edit: { marginTop: -8, marginRight: -8 },
  source: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
  sourceText: { flex: 1 },
});

import { formatTimeOrDate } from '@childcare/core/dates/formatDate.ts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useDevice, useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Today } from '../reading/useToday';
import { OutboxEntryRow } from '../sync/OutboxEntryRow';
import { PendingBadge } from '../sync/PendingBadge';
import type { MessageRow } from './messageRows';

const UNREAD_PHONE_HINT_MINUTES = 15;
const NO_BREAK_SPACE = '\u00a0';

function ServicePhoneHint({ sentAt, servicePhone }: { sentAt: string; servicePhone: string }): ReactElement | null {
  const { feedback } = useDevice();
  const now = useNow();
  if (differenceInMinutes(now, sentAt) < UNREAD_PHONE_HINT_MINUTES) {
    return null;
  }
  function callService(): void {
    Linking.openURL(`tel:${servicePhone.replace(/[^\d+]/g, '')}`).catch(() =>
      feedback.showToast('This device can’t make calls', 'error'),
    );
  }
  return (
    <Banner
      icon={Phone}
      tone="amber"
      message={`Not read yet. If it’s urgent, call ${servicePhone.replaceAll(' ', NO_BREAK_SPACE)}.`}
      onPress={callService}
    />
  );
}

interface Props {
  row: MessageRow;
  /** The user's newest message that the server has. Only that one shows whether it was read. */
  isLastSent: boolean;
  servicePhone: string;
  today: Today;
}

/** What became of one of the user's own messages. */
export function MessageStatus({ row, isLastSent, servicePhone, today }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { role } = useProfile();
  const { unsentEntry, readAt, sentAt } = row;
  if (unsentEntry?.status === 'failed') {
    return (
      <Card isPadded={false} style={{ marginTop: 6 }}>
        <OutboxEntryRow entry={unsentEntry} />
      </Card>
    );
  }
  if (unsentEntry) {
    return (
      <Row style={styles.status}>
        <PendingBadge />
      </Row>
    );
  }
  if (!isLastSent) {
    return null;
  }
  return (
    <Column gap={8}>
      <Row gap={4} style={styles.status}>
        {readAt ? <CheckCheck size={15} color={colors.primary} /> : <Check size={15} color={colors.textSecondary} />}
        <Text variant="caption" color="textSecondary">
          {readAt ? `Read ${formatTimeOrDate(readAt, today.date, today.timeZone)}` : 'Sent'}
        </Text>
      </Row>
      {!readAt && role === 'parent' && servicePhone !== '' && (
        <ServicePhoneHint sentAt={sentAt} servicePhone={servicePhone} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'flex-end', paddingTop: 5 },
});

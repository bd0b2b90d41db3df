import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '@childcare/core/dates/formatDate.ts';
import type { Notice } from '@childcare/core/notices/notice.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useEffect, useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useIsOffline, useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToday, type Today } from '../reading/useToday';
import { NOTICE_ROUTE_NAMES } from './noticeRouteNames';
import { ImportantBadge } from './NoticeRow';

function formatInstant(instant: string, { date, timeZone }: Today): string {
  return `${formatRelativeDate(getCalendarDate(new Date(instant), timeZone), date)}, ${formatTime(instant, timeZone)}`;
}

function useMarkNoticeRead({ id: noticeId, isRead }: Notice): void {
  const { api, invalidateRoutes } = useUserScope();
  const { role, organisation } = useProfile();
  const shouldSend = !useIsOffline() && !isRead && role === 'parent' && organisation.subscriptionAccess === 'full';
  useEffect(() => {
    if (shouldSend) {
      // After a failure, the next visit sends it again.
      api.markNoticeRead({ noticeId }).then(
        () => invalidateRoutes(NOTICE_ROUTE_NAMES),
        () => undefined,
      );
    }
  }, [api, invalidateRoutes, shouldSend, noticeId]);
}

function ReadCountCard({ readCount, unreadCount }: { readCount: number; unreadCount: number }): ReactElement {
  const recipientCount = readCount + unreadCount;
  const label = `Read by ${readCount} of ${formatCount(recipientCount, 'parent')}`;
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fraction={readCount / Math.max(recipientCount, 1)} />
    </Card>
  );
}

function WithdrawButton({ noticeId }: { noticeId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useRouteMutation('withdrawNotice', {
    invalidates: NOTICE_ROUTE_NAMES,
    successMessage: 'Notice withdrawn',
  });
  return (
    <>
      <Button label="Withdraw notice" variant="secondary" icon={EyeOff} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Withdraw this notice?"
          message="Families will no longer see it, and it can’t be put back. Staff can still find it under Withdrawn."
          confirmLabel="Withdraw"
          isDestructive
          isLoading={withdraw.isPending}
          onConfirm={() => withdraw.mutate({ noticeId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function NoticeArticle({ notice }: { notice: Notice }): ReactElement {
  const today = useToday();
  const { author, readCount, unreadCount, editedAt } = notice;
  useMarkNoticeRead(notice);
  return (
    <>
      {notice.isWithdrawn && <Banner icon={EyeOff} tone="neutral" message="Withdrawn. Families no longer see this." />}
      <Column gap={10}>
        <Row wraps gap={4}>
          <Badge label={notice.scopeName} tone="amber" icon={Megaphone} />
          {notice.isImportant && <ImportantBadge />}
        </Row>
        <Text variant="display" role="heading">
          {notice.title}
        </Text>
        <Row>
          <Avatar name={author.name} size={28} />
          <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
            {author.name} · {formatInstant(notice.publishedAt, today)}
            {editedAt && `\nEdited · ${formatInstant(editedAt, today)}`}
          </Text>
        </Row>
      </Column>
      <Text variant="reading" selectable>
        {notice.body}
      </Text>
      {readCount !== null && unreadCount !== null && <ReadCountCard readCount={readCount} unreadCount={unreadCount} />}
      {notice.canEdit && <WithdrawButton noticeId={notice.id} />}
    </>
  );
}

export function NoticeScreen({ noticeId }: { noticeId: string }): ReactElement {
  const { role, organisation } = useProfile();
  const navigator = useNavigator();
  const query = useRouteQuery('getNotice', { noticeId });
  const canEdit = query.data?.canEdit && organisation.subscriptionAccess === 'full';
  return (
    <Screen
      title="Notice"
      onRefresh={query.refetch}
      actions={
        role === 'parent' ? (
          <Button label="All notices" variant="text" isCompact onPress={() => navigator.open('Notices')} />
        ) : (
          canEdit && (
            <Button
              label="Edit"
              variant="text"
              isCompact
              onPress={() => navigator.open('NoticeComposer', { noticeId })}
            />
          )
        )
      }
    >
      <QueryBoundary query={query} subject="this notice">
        {(notice) => <NoticeArticle notice={notice} />}
      </QueryBoundary>
    </Screen>
  );
}

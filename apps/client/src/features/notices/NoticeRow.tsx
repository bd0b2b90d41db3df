import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '@childcare/core/dates/formatDate.ts';
import type { NoticeSummary } from '@childcare/core/notices/notice.ts';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import type { Today } from '../reading/useToday';

interface Props {
  notice: NoticeSummary;
  today: Today;
}

export function ImportantBadge(): ReactElement {
  return <Badge label="Important" tone="rose" icon={TriangleAlert} />;
}

function NoticeListRow({ notice, subtitle }: { notice: NoticeSummary; subtitle: string }): ReactElement {
  const navigator = useNavigator();
  const { isImportant, isWithdrawn, isRead, readCount } = notice;
  const isNew = readCount === null && !isRead;
  return (
    <ListRow
      title={notice.title}
      subtitle={subtitle}
      icon={Megaphone}
      tone={isImportant ? 'rose' : 'amber'}
      onPress={() => navigator.open('Notice', { noticeId: notice.id })}
    >
      {(isImportant || isNew || readCount !== null) && (
        <Row wraps gap={4} style={{ marginTop: 6 }}>
          {isWithdrawn && <Badge label="Withdrawn" />}
          {isImportant && <ImportantBadge />}
          {isNew && <Badge label="New" tone="green" />}
          {readCount !== null && <Badge label={`Read by ${readCount}`} icon={Eye} />}
        </Row>
      )}
    </ListRow>
  );
}

export function NoticeRow({ notice, today }: Props): ReactElement {
  const date = formatRelativeDate(getCalendarDate(new Date(notice.publishedAt), today.timeZone), today.date);
  return <NoticeListRow notice={notice} subtitle={`${notice.scopeName} · ${notice.author.name} · ${date}`} />;
}

/** For the timeline, where a heading gives the day. */
export function NoticeCard({ notice, today }: Props): ReactElement {
  const time = formatTime(notice.publishedAt, today.timeZone);
  return (
    <Card isPadded={false} style={{ marginBottom: 16 }}>
      <NoticeListRow notice={notice} subtitle={`Notice · ${notice.scopeName} · ${time}`} />
    </Card>
  );
}

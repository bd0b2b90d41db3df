import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '@childcare/core/dates/formatDate.ts';
import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useToday, type Today } from '../reading/useToday';

type Audience = RouteOutput<'getDocumentAudience'>;
type Family = Audience['families'][number];

function hasRead(family: Family): boolean {
  return family.guardians.some((guardian) => guardian.readAt !== null);
}

function describeGuardian({ name, readAt }: Family['guardians'][number], today: Today): string {
  if (readAt === null) {
    return name;
  }
  const date = getCalendarDate(new Date(readAt), today.timeZone);
  return `${name} · ${formatRelativeDate(date, today.date)}, ${formatTime(readAt, today.timeZone)}`;
}

function AudienceDetails({ audience: { families, likedBy } }: { audience: Audience }): ReactElement {
  const today = useToday();
  return (
    <>
      {families.length > 0 && (
        <RowGroup>
          {families.map((family) => (
            <ListRow
              key={family.child.id}
              leading={<Avatar name={getFullName(family.child)} />}
              title={`${getShortName(family.child)}’s family`}
              subtitle={
                family.guardians.map((guardian) => describeGuardian(guardian, today)).join('\n') ||
                'No guardian is linked yet'
              }
              subtitleLineCount={8}
              trailing={
                hasRead(family) ? <Badge label="Read" tone="green" icon={CheckCheck} /> : <Badge label="Not yet" />
              }
            />
          ))}
        </RowGroup>
      )}
      <Section title="Liked by">
        <Text color="textSecondary">{likedBy.map((user) => user.name).join(', ') || 'No one yet.'}</Text>
      </Section>
    </>
  );
}

/** For staff: how many families have read the document, and a sheet with who they are and who liked it. */
export function AudienceButton({ docId }: { docId: string }): ReactElement {
  const query = useRouteQuery('getDocumentAudience', { docId });
  const [isOpen, setIsOpen] = useState(false);
  const families = query.data?.families ?? [];
  const label =
    families.length > 0
      ? `Read by ${families.filter(hasRead).length} of ${formatCount(families.length, 'family', 'families')}`
      : 'Readers';
  return (
    <>
      <Button label={label} variant="text" isCompact onPress={() => setIsOpen(true)} style={{ flexShrink: 1 }} />
      {isOpen && (
        <Sheet title="Who has seen this" onClose={() => setIsOpen(false)}>
          <QueryBoundary query={query} subject="the readers">
            {(audience) => <AudienceDetails audience={audience} />}
          </QueryBoundary>
        </Sheet>
      )}
    </>
  );
}

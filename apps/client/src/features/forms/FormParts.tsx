import { formatDueAt } from '@childcare/core/forms/formatDueAt.ts';
import type { Assignment } from '@childcare/core/forms/formViews.ts';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useNow } from '../../app/useNow';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToday } from '../reading/useToday';

export function DueBadge({ dueAt }: { dueAt: string }): ReactElement {
  const { date, timeZone } = useToday();
  const isPast = new Date(dueAt) <= useNow();
  const label = `${isPast ? 'Was due' : 'Due'} ${formatDueAt(dueAt, date, timeZone)}`;
  return <Badge label={label} tone={isPast ? 'neutral' : 'amber'} icon={Clock} />;
}

export function AssignmentBadge({ status, dueAt }: Pick<Assignment, 'status' | 'dueAt'>): ReactElement {
  switch (status) {
    case 'pending':
      return <DueBadge dueAt={dueAt} />;
    case 'overdue':
      return <Badge label="Overdue" tone="red" icon={CircleAlert} />;
    case 'submitted':
      return <Badge label="Answered" tone="green" icon={Check} />;
  }
}

interface HeadingProps {
  title: string;
  personName: string;
  details: string[];
}

export function FormHeading({ title, personName, details }: HeadingProps): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Row>
        <Avatar name={personName} size={28} />
        <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
          {[`From ${personName}`, ...details].join(' · ')}
        </Text>
      </Row>
    </Column>
  );
}

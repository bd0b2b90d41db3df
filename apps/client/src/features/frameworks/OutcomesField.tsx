import type { Outcome } from '@childcare/core/frameworks/framework.ts';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OutcomePickerSheet, type OutcomesFieldProps } from './OutcomePickerSheet';

const EMPTY_TEXT = 'Link learning to a framework';

export function useChosenOutcomes(outcomeIds: string[]): Outcome[] {
  const frameworks = useRouteQuery('listFrameworks', {}).data?.frameworks ?? [];
  return frameworks.flatMap((framework) => framework.outcomes).filter(({ id }) => outcomeIds.includes(id));
}

export function OutcomesRow(props: OutcomesFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const codes = useChosenOutcomes(props.content.outcomeIds).map(({ code }) => code);
  return (
    <>
      <ListRow
        title="Outcomes"
        subtitle={codes.join(', ') || EMPTY_TEXT}
        icon={Sprout}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OutcomePickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function OutcomesCard(props: OutcomesFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const outcomes = useChosenOutcomes(props.content.outcomeIds);
  const label = outcomes.length > 0 ? 'Edit' : 'Add';
  return (
    <Card style={{ paddingTop: 6 }}>
      <Section
        title="Outcomes"
        action={
          <Button
            label={label}
            aria-label={`${label} outcomes`}
            variant="text"
            isCompact
            onPress={() => setIsOpen(true)}
          />
        }
      >
        <Column gap={12}>
          {outcomes.map(({ id, code, title }) => (
            <Column key={id} gap={4} style={{ alignItems: 'flex-start' }}>
              <Badge label={code} tone="green" />
              <Text>{title}</Text>
            </Column>
          ))}
          {outcomes.length === 0 && <Text color="textSecondary">{EMPTY_TEXT}</Text>}
        </Column>
      </Section>
      {isOpen && <OutcomePickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

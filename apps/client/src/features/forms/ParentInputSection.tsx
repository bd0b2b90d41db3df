import type { ReactElement } from 'react';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { DocumentRow } from '../reading/DocumentRow';
import { useToday } from '../reading/useToday';

const MAX_ROW_COUNT = 3;

/** The latest input from a child's guardians, for their profile. It renders nothing when there is none. */
export function ParentInputSection({ childId }: { childId: string }): ReactElement | null {
  const navigator = useNavigator();
  const today = useToday().date;
  const filters = { childId, type: 'parent_input' } as const;
  const documents = usePagedRouteQuery('listDocuments', filters).data ?? [];
  if (documents.length === 0) {
    return null;
  }
  return (
    <Section
      title="Parent input"
      action={
        <Button label="See all" variant="text" isCompact onPress={() => navigator.open('Documentation', filters)} />
      }
    >
      <RowGroup>
        {documents.slice(0, MAX_ROW_COUNT).map((document) => (
          <DocumentRow key={document.id} document={document} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { Outcome } from '@childcare/core/frameworks/framework.ts';
import { listSelectableOutcomes, searchOutcomes } from '@childcare/core/frameworks/outcomeTree.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipScroller } from '../../ui/Chip';
import { Choice } from '../../ui/Choice';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { toggleId } from '../editor/contentFieldProps';

const INDENT_WIDTH = 20;

export interface OutcomesFieldProps {
  content: { outcomeIds: string[] };
  onChange(changes: { outcomeIds: string[] }): void;
}

interface OutcomeGroup {
  title: string;
  outcomes: (Outcome & { depth?: number })[];
}

interface GroupOptions {
  frameworkId: string | undefined;
  searchText: string;
  /** Listed even if archived, so that they can be removed. */
  chosenIds: string[];
}

function listGroups(
  { frameworks, recentOutcomeIds }: RouteOutput<'listFrameworks'>,
  { frameworkId, searchText, chosenIds }: GroupOptions,
): OutcomeGroup[] {
  if (searchText.trim() !== '') {
    return frameworks.map((framework) => ({
      title: framework.name,
      outcomes: searchOutcomes(listSelectableOutcomes(framework), searchText).map((outcome) => ({
        ...outcome,
        depth: 0,
      })),
    }));
  }
  const allOutcomes = frameworks.flatMap((framework) => framework.outcomes);
  const selectableIds = new Set(frameworks.flatMap(listSelectableOutcomes).map(({ id }) => id));
  const recentIds = recentOutcomeIds.filter((id) => selectableIds.has(id) && !chosenIds.includes(id));
  return [
    { title: 'Chosen', outcomes: allOutcomes.filter(({ id }) => chosenIds.includes(id)) },
    { title: 'Recent', outcomes: allOutcomes.filter(({ id }) => recentIds.includes(id)) },
    ...frameworks
      .filter(({ id }) => id === frameworkId)
      .map((framework) => ({ title: framework.name, outcomes: listSelectableOutcomes(framework) })),
  ];
}

export function OutcomePickerSheet({
  content: { outcomeIds },
  onChange,
  onClose,
}: OutcomesFieldProps & { onClose(): void }): ReactElement {
  const query = useRouteQuery('listFrameworks', {});
  const frameworks = query.data?.frameworks.filter((framework) => !framework.archived) ?? [];
  const [chosenFrameworkId, setChosenFrameworkId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  // Fixed while the sheet is open, so that rows do not move under the finger.
  const [chosenIds] = useState(outcomeIds);
  const frameworkId = chosenFrameworkId ?? frameworks[0]?.id;
  const groups = query.data ? listGroups(query.data, { frameworkId, searchText, chosenIds }) : [];
  // Once a framework is picked, its outcomes come first.
  const visibleGroups = (chosenFrameworkId && !searchText ? groups.slice(-1) : groups).filter(
    ({ outcomes }) => outcomes.length > 0,
  );

  return (
    <Sheet
      title="Outcomes"
      onClose={onClose}
      isTall
      header={
        <>
          <SearchField label="Search outcomes" value={searchText} onChange={setSearchText} />
          {searchText === '' && (
            <ChipScroller>
              {frameworks.map(({ id, code }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={code}
                  isSelected={id === frameworkId}
                  onPress={() => setChosenFrameworkId(id)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
      footer={
        <Button label={outcomeIds.length > 0 ? `Done · ${outcomeIds.length} chosen` : 'Done'} onPress={onClose} />
      }
    >
      <QueryBoundary query={query} subject="the outcomes">
        {() =>
          visibleGroups.length === 0 ? (
            <Text color="textSecondary">
              {searchText ? 'No outcome matches.' : 'No outcomes here yet. An admin adds them in Settings.'}
            </Text>
          ) : (
            visibleGroups.map(({ title, outcomes }) => (
              <Section key={title} title={title}>
                <Card style={{ gap: 0, paddingVertical: 8 }}>
                  {outcomes.map(({ id, code, title: outcomeTitle, depth = 0 }) => (
                    <View key={id} style={{ paddingLeft: depth * INDENT_WIDTH }}>
                      <Choice
                        role="checkbox"
                        label={outcomeTitle}
                        description={code}
                        isChecked={outcomeIds.includes(id)}
                        onPress={() => onChange({ outcomeIds: toggleId(outcomeIds, id) })}
                      />
                    </View>
                  ))}
                </Card>
              </Section>
            ))
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}

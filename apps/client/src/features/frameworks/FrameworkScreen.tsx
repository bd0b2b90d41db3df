import type { Framework, Outcome } from '@childcare/core/frameworks/framework.ts';
import { listNestedOutcomes } from '@childcare/core/frameworks/outcomeTree.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FrameworkSheet } from './FrameworkSheet';
import { OutcomeSheet } from './OutcomeSheet';

const INDENT_WIDTH = 16;

function FrameworkDetails({ framework }: { framework: Framework }): ReactElement {
  const [isEditingFramework, setIsEditingFramework] = useState(false);
  const [outcomeSheet, setOutcomeSheet] = useState<{ outcome?: Outcome }>();
  return (
    <Screen
      title={framework.code}
      actions={<IconButton icon={Pencil} label="Edit framework" onPress={() => setIsEditingFramework(true)} />}
      footer={<Button label="New outcome" icon={Plus} onPress={() => setOutcomeSheet({})} />}
    >
      <Text variant="title" role="heading">
        {framework.name}
      </Text>
      {framework.outcomes.length === 0 ? (
        <EmptyState
          icon={Sprout}
          title="No outcomes yet"
          message="Add the outcomes that educators can link learning to."
        />
      ) : (
        <RowGroup>
          {listNestedOutcomes(framework.outcomes).map(({ depth, ...outcome }) => (
            <View key={outcome.id} style={{ paddingLeft: depth * INDENT_WIDTH }}>
              <ListRow
                title={outcome.code}
                subtitle={outcome.title}
                subtitleLineCount={4}
                trailing={outcome.archived ? <Badge label="Archived" /> : undefined}
                onPress={() => setOutcomeSheet({ outcome })}
              />
            </View>
          ))}
        </RowGroup>
      )}
      <Text variant="caption" color="textSecondary">
        {framework.attribution}
      </Text>
      {isEditingFramework && <FrameworkSheet framework={framework} onClose={() => setIsEditingFramework(false)} />}
      {outcomeSheet && (
        <OutcomeSheet framework={framework} outcome={outcomeSheet.outcome} onClose={() => setOutcomeSheet(undefined)} />
      )}
    </Screen>
  );
}

export function FrameworkScreen({ frameworkId }: { frameworkId: string }): ReactElement {
  const query = useRouteQuery('listFrameworks', {});
  const framework = query.data?.frameworks.find(({ id }) => id === frameworkId);
  if (framework) {
    return <FrameworkDetails framework={framework} />;
  }
  return (
    <Screen title="Framework">
      <QueryBoundary query={query} subject="the framework">
        {() => <EmptyState icon={Sprout} title="This framework isn’t here" message="Go back and choose another." />}
      </QueryBoundary>
    </Screen>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { FrameworkSheet } from './FrameworkSheet';

export function FrameworksScreen(): ReactElement {
  const navigator = useNavigator();
  const query = useRouteQuery('listFrameworks', {});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Frameworks"
      onRefresh={query.refetch}
      footer={<Button label="New framework" icon={Plus} onPress={() => setIsAdding(true)} />}
    >
      <QueryBoundary query={query} subject="the frameworks">
        {({ frameworks }) =>
          frameworks.length === 0 ? (
            <EmptyState
              icon={Sprout}
              title="No frameworks yet"
              message="Add one, so that educators can link learning to its outcomes."
            />
          ) : (
            <RowGroup>
              {frameworks.map(({ id, code, name, archived }) => (
                <ListRow
                  key={id}
                  title={archived ? `${code} (archived)` : code}
                  subtitle={name}
                  icon={archived ? Archive : Sprout}
                  tone={archived ? 'neutral' : 'green'}
                  onPress={() => navigator.open('Framework', { frameworkId: id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
      {isAdding && <FrameworkSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

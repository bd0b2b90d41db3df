import { formatAge } from '@childcare/core/dates/formatDate.ts';
import type { JournalOutcomeCode } from '@childcare/core/journal/journal.ts';
import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getRoomNames } from '../people/describePerson';
import { useToday } from '../rooms/useToday';
import { DayList } from './DayList';
import type { JournalChild } from './journalListProps';
import { OutcomeFilter } from './OutcomeFilter';
import { PhotoList } from './PhotoList';
import { StoryList } from './StoryList';

const LISTS = { Stories: StoryList, Photos: PhotoList, Days: DayList };
type TabName = keyof typeof LISTS;

interface Props {
  child: JournalChild;
  hasDays: boolean;
  /** Shown under the child's name. */
  children?: ReactNode;
}

export function Journal({ child, hasDays, children }: Props): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const today = useToday(child.roomId);
  const [selectedTabName, setSelectedTabName] = useState<TabName>('Stories');
  const [outcomeCode, setOutcomeCode] = useState<JournalOutcomeCode>();
  const tabNames: TabName[] = hasDays ? ['Stories', 'Photos', 'Days'] : ['Stories', 'Photos'];
  const tabName = tabNames.includes(selectedTabName) ? selectedTabName : 'Stories';
  const List = LISTS[tabName];

  // Days have no outcomes, so each of these selections resets the other.
  function selectOutcome(code: JournalOutcomeCode | undefined): void {
    setOutcomeCode(code);
    if (tabName === 'Days') {
      setSelectedTabName('Stories');
    }
  }

  function selectTab(name: TabName): void {
    setSelectedTabName(name);
    if (name === 'Days') {
      setOutcomeCode(undefined);
    }
  }

  const header = (
    <Column gap={10} style={styles.header}>
      <Row gap={14}>
        <Avatar name={getFullName(child)} size={64} />
        <Column fills>
          <Text variant="display" role="heading">
            {getShortName(child)}’s journal
          </Text>
          <Text color="textSecondary">
            {formatAge(child.birthDate, today)} · {getRoomNames(profile, [child.roomId])}
          </Text>
        </Column>
      </Row>
      {children}
      <OutcomeFilter childName={getShortName(child)} outcomeCode={outcomeCode} onChange={selectOutcome} />
      <Row wraps gap={0} style={styles.tabRow}>
        <Row gap={6} role="radiogroup" aria-label="Show">
          {tabNames.map((name) => (
            <Chip key={name} role="radio" label={name} isSelected={name === tabName} onPress={() => selectTab(name)} />
          ))}
        </Row>
        <Button
          label="Portfolio"
          variant="text"
          icon={Download}
          isCompact
          style={styles.portfolioButton}
          onPress={() => navigator.open('Portfolio', { childId: child.id })}
        />
      </Row>
    </Column>
  );
  return <List child={child} outcomeCode={outcomeCode} header={header} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: 4 },
  portfolioButton: { paddingHorizontal: 4 },
  tabRow: { justifyContent: 'space-between' },
});

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { IconButton } from '../../ui/Button';
import { Chip, ChipScroller } from '../../ui/Chip';
import { useContentStyle } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { SelectChip } from '../../ui/Select';
import { Column } from '../../ui/Stack';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { ChildList, PersonList } from './PeopleLists';

const GROUPS = [
  { value: 'children', label: 'Children' },
  { value: 'parents', label: 'Parents' },
  { value: 'staff', label: 'Educators' },
] as const;

export function PeopleScreen(): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const navigator = useNavigator();
  const roomOptions = useRoomOptions();
  const contentStyle = useContentStyle('full');
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('children');
  const [searchText, setSearchText] = useState('');
  const [roomId, setRoomId] = useState<string>();
  const [archived, setArchived] = useState(false);
  const filter = { search: useDebouncedValue(searchText.trim()) || undefined, roomId, archived };

  const addButton =
    group === 'staff' ? (
      <IconButton
        icon={Plus}
        variant="primary"
        label="Invite an educator"
        onPress={() => navigator.open('InviteStaff')}
      />
    ) : (
      <IconButton
        icon={Plus}
        variant="primary"
        label="Add a child"
        onPress={() => navigator.open('ChildForm', { roomId })}
      />
    );

  return (
    <Screen title="People" width="full" isScrollable={false} actions={isAdmin && group !== 'parents' && addButton}>
      <Column gap={8} style={[contentStyle, { paddingBottom: 8 }]}>
        <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
        <ChipScroller>
          {GROUPS.map(({ value, label }) => (
            <Chip key={value} role="radio" label={label} isSelected={value === group} onPress={() => setGroup(value)} />
          ))}
          {roomOptions.length > 1 && (
            <SelectChip
              label="Room"
              options={[{ value: undefined, label: 'All rooms' }, ...roomOptions]}
              value={roomId}
              isActive={roomId !== undefined}
              onChange={setRoomId}
            />
          )}
          {isAdmin && <Chip label="Archived" isSelected={archived} onPress={() => setArchived(!archived)} />}
        </ChipScroller>
      </Column>
      {group === 'children' ? <ChildList filter={filter} /> : <PersonList key={group} group={group} filter={filter} />}
    </Screen>
  );
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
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

const ORDERS = {
  ascending: { label: 'A to Z', sort: undefined, direction: undefined },
  descending: { label: 'Z to A', sort: undefined, direction: 'desc' },
  lastName: { label: 'By last name', sort: 'lastName', direction: undefined },
  oldest: { label: 'Oldest first', sort: 'birthDate', direction: undefined },
  youngest: { label: 'Youngest first', sort: 'birthDate', direction: 'desc' },
} as const;

type OrderName = keyof typeof ORDERS;

export function PeopleScreen(): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const navigator = useNavigator();
  const roomOptions = useRoomOptions();
  const contentStyle = useContentStyle('full');
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('children');
  const [searchText, setSearchText] = useState('');
  const [roomId, setRoomId] = useState<string>();
  const [archived, setArchived] = useState(false);
  const [chosenOrderName, setChosenOrderName] = useState<OrderName>('ascending');
  const orderNames = (Object.keys(ORDERS) as OrderName[]).filter((name) => group === 'children' || !ORDERS[name].sort);
  const orderName = orderNames.includes(chosenOrderName) ? chosenOrderName : 'ascending';
  const { sort, direction } = ORDERS[orderName];
  const filter = { sort, direction, search: useDebouncedValue(searchText.trim()) || undefined, roomId, archived };

  const addButton =
    group === 'staff' ? (
      <IconButton
        icon={Plus}
        variant="primary"
        label="Invite an educator"
        onPress={() => navigator.open('InviteStaff')}
      />
    ) : (
      <>
        <IconButton icon={FileUp} label="Import a roster" onPress={() => navigator.open('RosterImport')} />
        {roomOptions.length > 1 && (
          <IconButton icon={ArrowLeftRight} label="Move children" onPress={() => navigator.open('MoveChildren')} />
        )}
        <IconButton
          icon={Plus}
          variant="primary"
          label="Add a child"
          onPress={() => navigator.open('ChildForm', { roomId })}
        />
      </>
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
          <SelectChip
            label="Sort"
            options={orderNames.map((value) => ({ value, label: ORDERS[value].label }))}
            value={orderName}
            onChange={setChosenOrderName}
          />
          {isAdmin && <Chip label="Archived" isSelected={archived} onPress={() => setArchived(!archived)} />}
        </ChipScroller>
      </Column>
      {group === 'children' ? <ChildList filter={filter} /> : <PersonList key={group} group={group} filter={filter} />}
    </Screen>
  );
}

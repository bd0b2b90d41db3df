import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { DocumentLink } from '@childcare/core/documents/editableDocument.ts';
import { matchesSearch } from '@childcare/core/text/matchesSearch.ts';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup, ChipScroller } from '../../ui/Chip';
import { Choice } from '../../ui/Choice';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { SelectChip } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { ALL_ROOMS } from '../rooms/useRoomSelection';
import { toggleId, type ContentFieldProps } from './contentFieldProps';

const KINDS = [
  { value: undefined, label: 'Everyone' },
  { value: 'educator', label: 'Educators' },
  { value: 'parent', label: 'Parents' },
  { value: 'room', label: 'Rooms' },
] as const;

interface UserChoicesProps extends ContentFieldProps {
  role: 'educator' | 'parent' | undefined;
  roomId: string | undefined;
  search: string;
}

function UserChoices({ content, onChange, role, roomId, search }: UserChoicesProps): ReactElement {
  const { rooms } = useProfile();
  const unfilteredQuery = usePagedRouteQuery('listLinkableUsers', {});
  const isUnfilteredListComplete = unfilteredQuery.data !== undefined && !unfilteredQuery.hasNextPage;
  const serverFilter = { role, roomId, search: useDebouncedValue(search) || undefined };
  // A complete list is filtered on the device, which also works offline.
  const query = usePagedRouteQuery('listLinkableUsers', isUnfilteredListComplete ? {} : serverFilter);
  const users = (query.data ?? []).filter(
    (user) =>
      (!role || user.role === role) && (!roomId || user.roomIds.includes(roomId)) && matchesSearch(user.name, search),
  );
  return (
    <QueryBoundary query={query} subject="people">
      {() => (
        <Column>
          {users.map((user) => (
            <Choice
              key={user.id}
              role="checkbox"
              label={user.name}
              description={[
                ROLE_LABELS[user.role],
                ...rooms.filter(({ id }) => user.roomIds.includes(id)).map(({ name }) => name),
              ].join(' · ')}
              leading={<Avatar name={user.name} size={36} />}
              isChecked={content.linkedUserIds.includes(user.id)}
              onPress={() => onChange({ linkedUserIds: toggleId(content.linkedUserIds, user.id) })}
            />
          ))}
          {users.length === 0 && <Text color="textSecondary">Nobody matches these filters.</Text>}
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="text"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Column>
      )}
    </QueryBoundary>
  );
}

export function LinkPickerSheet({
  links,
  onClose,
  ...fieldProps
}: ContentFieldProps & { links: DocumentLink[]; onClose(): void }): ReactElement {
  const { content, onChange } = fieldProps;
  const roomOptions = useRoomOptions();
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>();
  const [roomFilter, setRoomFilter] = useState(ALL_ROOMS);
  const [search, setSearch] = useState('');
  const matchingRooms = roomOptions.filter(({ label }) => matchesSearch(label, search));

  function removeLink(linkId: string): void {
    const isKept = (id: string): boolean => id !== linkId;
    onChange({
      linkedUserIds: content.linkedUserIds.filter(isKept),
      linkedRoomIds: content.linkedRoomIds.filter(isKept),
    });
  }

  return (
    <Sheet
      title="Links"
      subtitle="For staff only. A link gives nobody access."
      onClose={onClose}
      isTall
      header={
        <>
          <SearchField label="Search by name" value={search} onChange={setSearch} />
          <ChipGroup>
            {KINDS.map(({ value, label }) => (
              <Chip
                key={label}
                role="radio"
                aria-checked={kind === value}
                label={label}
                isSelected={kind === value}
                onPress={() => setKind(value)}
              />
            ))}
            {kind !== 'room' && (
              <SelectChip
                label="Filter by room"
                options={[{ value: ALL_ROOMS, label: 'All rooms' }, ...roomOptions]}
                value={roomFilter}
                isActive={roomFilter !== ALL_ROOMS}
                onChange={setRoomFilter}
              />
            )}
          </ChipGroup>
        </>
      }
      footer={
        <>
          {links.length > 0 && (
            <ChipScroller>
              {links.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  aria-label={`Remove link: ${name}`}
                  trailingIcon={X}
                  onPress={() => removeLink(id)}
                />
              ))}
            </ChipScroller>
          )}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      {kind === 'room' ? (
        <Column>
          {matchingRooms.map(({ value, ...option }) => (
            <Choice
              key={value}
              role="checkbox"
              {...option}
              isChecked={content.linkedRoomIds.includes(value)}
              onPress={() => onChange({ linkedRoomIds: toggleId(content.linkedRoomIds, value) })}
            />
          ))}
          {matchingRooms.length === 0 && <Text color="textSecondary">No room matches.</Text>}
        </Column>
      ) : (
        <UserChoices
          {...fieldProps}
          role={kind}
          roomId={roomFilter === ALL_ROOMS ? undefined : roomFilter}
          search={search}
        />
      )}
    </Sheet>
  );
}

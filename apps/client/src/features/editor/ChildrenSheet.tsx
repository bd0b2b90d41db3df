import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { matchesSearch } from '@childcare/core/text/matchesSearch.ts';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { SearchField } from '../../ui/SearchField';
import { SelectChip } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { toggleId, type ContentFieldProps } from './contentFieldProps';

interface Props extends ContentFieldProps {
  taggedChildren: TaggedChild[];
  onClose(): void;
}

export function ChildrenSheet({
  content: { childIds, ...content },
  onChange,
  taggedChildren,
  onClose,
}: Props): ReactElement {
  const roomOptions = useRoomOptions();
  const [roomId, setRoomId] = useState(
    (roomOptions.find(({ value }) => value === content.roomId) ?? roomOptions[0])?.value,
  );
  const [searchText, setSearchText] = useState('');
  // Children from other rooms stay listed after they are unticked, so that a slip can be undone.
  const [initiallyTaggedChildren] = useState(taggedChildren);
  const query = useRoomChildren(roomId ? [roomId] : []);
  const roomChildIds = query.data?.map((child) => child.id) ?? [];
  const children = [
    ...(query.data ?? []),
    ...initiallyTaggedChildren.filter((child) => !roomChildIds.includes(child.id)),
  ];
  const unknownChildIds = childIds.filter((id) => !taggedChildren.some((child) => child.id === id));
  const matchingChildren = children.filter((child) =>
    matchesSearch(`${getFullName(child)} ${child.firstName}`, searchText),
  );

  return (
    <Sheet
      title="Who is this about?"
      onClose={onClose}
      isTall
      header={
        <>
          <SearchField label="Search children" value={searchText} onChange={setSearchText} />
          <Row style={{ justifyContent: 'space-between' }}>
            {roomOptions.length > 1 && (
              <SelectChip label="Room" options={roomOptions} value={roomId} onChange={setRoomId} />
            )}
            <Button
              label="Tag the whole room"
              variant="text"
              isCompact
              onPress={() => onChange({ childIds: [...new Set([...childIds, ...roomChildIds])] })}
            />
          </Row>
        </>
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      <QueryBoundary query={query} subject="the children">
        {() => (
          <Column>
            {matchingChildren.map((child) => (
              <Choice
                key={child.id}
                role="checkbox"
                label={getFullName(child)}
                description={child.effectivePhotoConsent === 'none' ? 'No photo consent' : undefined}
                leading={<Avatar name={getFullName(child)} size={36} />}
                isChecked={childIds.includes(child.id)}
                onPress={() => onChange({ childIds: toggleId(childIds, child.id) })}
              />
            ))}
            {unknownChildIds.map((childId) => (
              <Choice
                key={childId}
                role="checkbox"
                label="A child who has left your rooms"
                isChecked
                onPress={() => onChange({ childIds: toggleId(childIds, childId) })}
              />
            ))}
            {matchingChildren.length === 0 && (
              <Text color="textSecondary">
                {searchText ? 'No child matches.' : 'This room has no children yet. An admin adds them in People.'}
              </Text>
            )}
          </Column>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

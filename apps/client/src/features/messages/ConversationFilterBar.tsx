import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { ConversationSort } from '@childcare/core/messages/conversation.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { Chip, ChipGroup } from '../../ui/Chip';
import type { Option } from '../../ui/Choice';
import { SortChip } from '../../ui/SortChip';
import { OptionFilterChip } from '../reading/FilterChip';
import { useRoomOptions } from '../rooms/useRoomOptions';

export type ConversationFilters = Omit<RouteInput<'listConversations'>, 'search' | 'cursor'>;

const SORT_OPTIONS: Option<ConversationSort>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'name', label: 'Name, A to Z' },
];

interface Props {
  filters: ConversationFilters;
  onChange(changes: ConversationFilters): void;
}

export function ConversationFilterBar({ filters, onChange }: Props): ReactElement {
  const { role, wards } = useProfile();
  const roomOptions = useRoomOptions();
  const { unreadOnly = false } = filters;
  return (
    <ChipGroup>
      <SortChip options={SORT_OPTIONS} value={filters.sort} onChange={(sort) => onChange({ sort })} />
      <Chip label="Unread" isSelected={unreadOnly} onPress={() => onChange({ unreadOnly: !unreadOnly || undefined })} />
      {role !== 'parent' && roomOptions.length > 1 && (
        <OptionFilterChip
          label="Room"
          options={roomOptions}
          value={filters.roomId}
          onChange={(roomId) => onChange({ roomId })}
        />
      )}
      {wards.length > 1 && (
        <OptionFilterChip
          label="Child"
          options={wards.map((ward) => ({ value: ward.id, label: getShortName(ward) }))}
          value={filters.childId}
          onChange={(childId) => onChange({ childId })}
        />
      )}
    </ChipGroup>
  );
}

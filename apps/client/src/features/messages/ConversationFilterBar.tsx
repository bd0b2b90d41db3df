import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { ConversationSort } from '@childcare/core/messages/conversation.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { Chip, ChipGroup } from '../../ui/Chip';
import type { Option } from '../../ui/Choice';
import { OptionSheet } from '../../ui/Select';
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
  const [isSortOpen, setIsSortOpen] = useState(false);
  const { sort = 'newest', unreadOnly = false } = filters;
  const sortLabel = SORT_OPTIONS.find((option) => option.value === sort)?.label ?? '';
  return (
    <ChipGroup>
      <Chip
        icon={ArrowDownUp}
        label={sort === 'newest' ? 'Sort' : sortLabel}
        aria-label={`Sort: ${sortLabel}`}
        onPress={() => setIsSortOpen(true)}
      />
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
      {isSortOpen && (
        <OptionSheet
          label="Sort"
          options={SORT_OPTIONS}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </ChipGroup>
  );
}

import { DOCUMENT_STATUSES, DOCUMENT_TYPE_LABELS, STORED_DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { DocumentFilters, DocumentSort } from '@childcare/core/reading/documentFilters.ts';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { ChipGroup, ChipScroller } from '../../ui/Chip';
import type { Option } from '../../ui/Choice';
import { useLayout } from '../../ui/layout';
import { SortChip } from '../../ui/SortChip';
import { OutcomeFilter } from '../reports/OutcomeFilter';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { DateRangeFilter } from './DateRangeFilter';
import { DOCUMENT_STATUS_LABELS } from './DocumentBadges';
import { OptionFilterChip } from './FilterChip';

interface Props {
  filters: DocumentFilters;
  onChange(changes: DocumentFilters): void;
}

const TYPE_OPTIONS = STORED_DOCUMENT_TYPES.map((value) => ({ value, label: DOCUMENT_TYPE_LABELS[value] }));
const STATUS_OPTIONS = DOCUMENT_STATUSES.map((value) => ({ value, label: DOCUMENT_STATUS_LABELS[value] }));
const SORT_OPTIONS: Option<DocumentSort>[] = [
  { value: 'date_descending', label: 'Newest first' },
  { value: 'date_ascending', label: 'Oldest first' },
  { value: 'title_ascending', label: 'Title, A to Z' },
  { value: 'title_descending', label: 'Title, Z to A' },
];

function ChildFilter({ filters, onChange }: Props): ReactElement {
  const { rooms } = useProfile();
  const children = useRoomChildren(rooms.map((room) => room.id)).data ?? [];
  const options = children
    .filter((child) => filters.roomId === undefined || child.roomId === filters.roomId || child.id === filters.childId)
    .map((child) => ({
      value: child.id,
      label: getFullName(child),
      description: rooms.length > 1 ? rooms.find((room) => room.id === child.roomId)?.name : undefined,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <OptionFilterChip
      label="Child"
      options={options}
      value={filters.childId}
      onChange={(childId) => onChange({ childId })}
    />
  );
}

export function DocumentFilterBar({ filters, onChange }: Props): ReactElement {
  // A mouse cannot scroll the row sideways.
  const ChipContainer = useLayout() === 'phone' ? ChipScroller : ChipGroup;
  const roomOptions = useRoomOptions();
  const authors = useRouteQuery('listDocumentAuthors', {}).data?.authors ?? [];
  const authorOptions = authors.map(({ id, name }) => ({ value: id, label: name }));
  const chips = [
    {
      isActive: filters.roomId !== undefined,
      element: (roomOptions.length > 1 || filters.roomId !== undefined) && (
        <OptionFilterChip
          key="room"
          label="Room"
          options={roomOptions}
          value={filters.roomId}
          onChange={(roomId) => onChange({ roomId })}
        />
      ),
    },
    {
      isActive: filters.type !== undefined,
      element: (
        <OptionFilterChip
          key="type"
          label="Type"
          options={TYPE_OPTIONS}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
      ),
    },
    {
      isActive: filters.childId !== undefined,
      element: <ChildFilter key="child" filters={filters} onChange={onChange} />,
    },
    {
      isActive: filters.outcomeId !== undefined,
      element: (
        <OutcomeFilter key="outcome" outcomeId={filters.outcomeId} onChange={(outcomeId) => onChange({ outcomeId })} />
      ),
    },
    {
      isActive: filters.authorId !== undefined,
      element: (
        <OptionFilterChip
          key="author"
          label="Educator"
          options={authorOptions}
          value={filters.authorId}
          onChange={(authorId) => onChange({ authorId })}
        />
      ),
    },
    {
      isActive: filters.status !== undefined,
      element: (
        <OptionFilterChip
          key="status"
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      ),
    },
    {
      isActive: (filters.fromDate ?? filters.toDate) !== undefined,
      element: <DateRangeFilter key="dates" range={filters} onChange={onChange} />,
    },
  ];
  // Active filters come first, so that none is hidden past the edge of a phone.
  const activeChips = chips.filter((chip) => chip.isActive);
  return (
    <ChipContainer key={activeChips.length}>
      <SortChip options={SORT_OPTIONS} value={filters.sort} onChange={(sort) => onChange({ sort })} />
      {[...activeChips, ...chips.filter((chip) => !chip.isActive)].map((chip) => chip.element)}
    </ChipContainer>
  );
}

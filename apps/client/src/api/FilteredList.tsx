import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { GroupedRow } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { useContentStyle } from '../ui/layout';
import { SearchField, useDebouncedValue } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { PagedList } from './PagedList';

export interface ListFilters<Input> {
  /** The input of the list's route. */
  input: Input;
  searchText: string;
  setSearchText(text: string): void;
  change(changes: Input): void;
  clear(): void;
}

export function useListFilters<Input extends { search?: string }>(): ListFilters<Input> {
  const [filters, setFilters] = useState({} as Input);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  return {
    input: { ...filters, search },
    searchText,
    setSearchText,
    change: (changes) => setFilters({ ...filters, ...changes }),
    clear() {
      setSearchText('');
      setFilters({} as Input);
    },
  };
}

interface Props<Item> {
  /** Completes "Search …" and "Couldn’t load the …". */
  subject: string;
  query: UseInfiniteQueryResult<Item[]>;
  filters: Omit<ListFilters<object>, 'change'>;
  chips: ReactNode;
  /** Scrolls with the list, above its rows. */
  header?: ReactElement;
  /** Shown when the list is empty without any filter. */
  emptyState: ReactElement;
  renderRow(item: Item): ReactElement;
}

/** A paged card of rows under a search field and filter chips. */
export function FilteredList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { subject, query, filters, chips, header, emptyState, renderRow } = props;
  const contentStyle = useContentStyle('reading');
  const items = query.data ?? [];
  const isFiltered = Object.entries(filters.input).some(([name, value]) => name !== 'sort' && value !== undefined);
  const noMatchState = (
    <EmptyState
      icon={Search}
      title="Nothing matches"
      message="Try another word or fewer filters."
      action={<Button label="Clear filters" variant="secondary" onPress={filters.clear} />}
    />
  );
  return (
    <>
      <Column gap={8} style={[contentStyle, { paddingTop: 4, paddingBottom: 8 }]}>
        <SearchField label={`Search ${subject}`} value={filters.searchText} onChange={filters.setSearchText} />
        <ChipGroup>{chips}</ChipGroup>
      </Column>
      <PagedList
        query={query}
        data={items}
        subject={`the ${subject}`}
        emptyState={isFiltered ? noMatchState : emptyState}
        ListHeaderComponent={header}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </GroupedRow>
        )}
      />
    </>
  );
}

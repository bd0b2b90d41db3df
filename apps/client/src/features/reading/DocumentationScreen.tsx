import { documentFiltersSchema, type DocumentFilters } from '@childcare/core/reading/documentFilters.ts';
import { CommonActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, IconButton } from '../../ui/Button';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useContentStyle } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { Column } from '../../ui/Stack';
import { getServiceName } from '../rooms/serviceDetails';
import { DocumentFilterBar } from './DocumentFilterBar';
import { DocumentRow } from './DocumentRow';
import { useDocumentRows } from './useDocumentRows';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useToday } from './useToday';

const FILTER_NAMES = ['type', 'childId', 'roomId', 'authorId', 'outcomeId', 'status', 'fromDate', 'toDate'] as const;

/** The filters are the screen's parameters, so that other screens and bookmarks can link to a filtered list. */
export function DocumentationScreen(params: Omit<DocumentFilters, 'search'>): ReactElement {
  const profile = useProfile();
  const navigation = useNavigation();
  const navigator = useNavigator();
  const today = useToday().date;
  const contentStyle = useContentStyle('reading');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const filters = { ...(documentFiltersSchema.isValidSync(params) ? params : {}), search };
  const query = usePagedRouteQuery('listDocuments', filters, { keepsPreviousData: search !== undefined });
  const rows = useDocumentRows(query.data ?? [], filters);
  useRefetchOnFocus('listDocuments');

  const isFiltered = search !== undefined || FILTER_NAMES.some((name) => params[name] !== undefined);
  const canWrite = profile.organisation.subscriptionAccess === 'full';
  const ownerName = profile.rooms.length === 1 ? profile.rooms[0]?.name : getServiceName(profile);
  const openEditor = (): void => navigator.open('Editor');

  function changeFilters(changes: DocumentFilters): void {
    navigation.dispatch(CommonActions.setParams(changes));
  }

  function clearFilters(): void {
    setSearchText('');
    changeFilters(Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined])));
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon={Search}
      title="Nothing matches"
      message="Try another word or fewer filters."
      action={<Button label="Clear filters" variant="secondary" onPress={clearFilters} />}
    />
  ) : (
    <EmptyState
      icon={BookOpen}
      title="No documentation yet"
      message={`Observations and stories for ${ownerName} will be kept here.`}
      action={canWrite && <Button label="New document" icon={Plus} onPress={openEditor} />}
    />
  );
  const hasNoDocuments = !isFiltered && query.data !== undefined && rows.length === 0;

  return (
    <Screen
      title="Documentation"
      isScrollable={false}
      actions={
        canWrite &&
        !hasNoDocuments && <IconButton icon={Plus} label="New document" variant="primary" onPress={openEditor} />
      }
    >
      {!hasNoDocuments && (
        <Column gap={8} style={[contentStyle, { paddingBottom: 8 }]}>
          <SearchField label="Search stories and observations" value={searchText} onChange={setSearchText} />
          <DocumentFilterBar filters={filters} onChange={changeFilters} />
        </Column>
      )}
      <PagedList
        query={query}
        data={rows}
        subject="the documentation"
        emptyState={emptyState}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <DocumentRow document={item} today={today} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { Column } from '../../ui/Stack';
import { PushPermissionCard } from '../notifications/PushPermissionCard';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useToday } from '../reading/useToday';
import { ConversationFilterBar, type ConversationFilters } from './ConversationFilterBar';
import { ConversationRow } from './ConversationRow';

interface Props {
  selectedId?: string;
  paddingHorizontal: number;
  emptyAction: ReactNode;
  onSelect(conversationId: string): void;
}

export function ConversationList({ selectedId, paddingHorizontal, emptyAction, onSelect }: Props): ReactElement {
  const { role } = useProfile();
  const today = useToday();
  const [filters, setFilters] = useState<ConversationFilters>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = usePagedRouteQuery('listConversations', { ...filters, search }, { keepsPreviousData: true });
  const conversations = query.data ?? [];
  const isFiltered = Boolean(searchText || search || filters.unreadOnly || filters.roomId || filters.childId);
  const hasNoConversations = !isFiltered && !query.isPlaceholderData && query.data?.length === 0;
  useRefetchOnFocus('listConversations');

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const emptyState = hasNoConversations ? (
    <EmptyState
      icon={MessageCircle}
      title="No messages yet"
      message={
        role === 'parent' ? 'Talk privately with your child’s educators.' : 'Talk privately with a child’s family.'
      }
      action={emptyAction}
    />
  ) : (
    <EmptyState
      icon={Search}
      title="Nothing matches"
      message="Try another word or fewer filters."
      action={<Button label="Clear filters" variant="secondary" onPress={clearFilters} />}
    />
  );

  return (
    <>
      {!hasNoConversations && (
        <Column gap={8} style={{ paddingHorizontal, paddingBottom: 8 }}>
          <SearchField label="Search messages" value={searchText} onChange={setSearchText} />
          <ConversationFilterBar filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
        </Column>
      )}
      <PagedList
        query={query}
        data={conversations}
        extraData={selectedId}
        subject="your messages"
        emptyState={emptyState}
        contentContainerStyle={{ paddingHorizontal }}
        ListHeaderComponent={<PushPermissionCard style={{ marginBottom: 12 }} />}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === conversations.length - 1}>
            <ConversationRow
              conversation={item}
              isSelected={item.id === selectedId}
              today={today}
              onPress={() => onSelect(item.id)}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}

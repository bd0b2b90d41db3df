import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { Contact } from '@childcare/core/messages/conversation.ts';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { useRouteMutation } from '../../api/useRouteMutation';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { describeTopic } from './ConversationHeading';

interface Props {
  onStarted(conversationId: string): void;
  onClose(): void;
}

export function NewConversationSheet({ onStarted, onClose }: Props): ReactElement {
  const isParent = useProfile().role === 'parent';
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = usePagedRouteQuery('listContacts', { search }, { keepsPreviousData: true });
  const start = useRouteMutation('startConversation', { invalidates: [] });
  const noContactsMessage = isParent
    ? 'Ask your service to link your child'
    : 'Families appear here once they have accepted their invite.';

  function startConversation({ user, child }: Contact): void {
    start.mutate(
      { userId: user.id, childId: child.id },
      { onSuccess: ({ conversationId }) => onStarted(conversationId) },
    );
  }

  return (
    <Sheet
      title="New message"
      isTall
      isScrollable={false}
      header={<SearchField label="Search by name or child" value={searchText} onChange={setSearchText} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        data={query.data ?? []}
        subject="the people"
        contentContainerStyle={{ paddingHorizontal: 4 }}
        emptyState={
          <EmptyState
            icon={Users}
            title="No one to message"
            message={search ? 'Check the spelling, or try another name.' : noContactsMessage}
          />
        }
        keyExtractor={({ user, child }) => `${child.id}/${user.id}`}
        renderItem={({ item: contact }) => (
          <ListRow
            title={contact.user.name}
            subtitle={
              isParent ? `${ROLE_LABELS[contact.user.role]} · ${describeTopic(contact)}` : describeTopic(contact)
            }
            leading={<Avatar name={contact.user.name} />}
            onPress={() => startConversation(contact)}
          />
        )}
      />
    </Sheet>
  );
}

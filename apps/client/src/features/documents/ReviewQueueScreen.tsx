import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { DOCUMENT_TYPE_LABELS } from '@childcare/core/documents/document.ts';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { getTimeZone } from '../rooms/serviceDetails';
import { getDisplayTitle } from './draftStore';
import { useReviewQueue } from './useReviewQueue';

export function ReviewQueueScreen(): ReactElement {
  const navigator = useNavigator();
  const timeZone = getTimeZone(useProfile());
  const { query, documents } = useReviewQueue();
  return (
    <Screen title="To review" isScrollable={false}>
      <PagedList
        query={query}
        subject="the documents to review"
        data={documents}
        keyExtractor={({ id }) => id}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title="Nothing to review"
            message="Documents that educators submit wait here for you to publish or return."
          />
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === documents.length - 1}>
            <ListRow
              title={getDisplayTitle(item)}
              subtitle={[DOCUMENT_TYPE_LABELS[item.type], item.authorName, item.roomName].filter(Boolean).join(' · ')}
              leading={<Avatar name={item.authorName} size={44} />}
              onPress={() => navigator.open('Editor', { docId: item.id })}
            >
              <Text variant="caption" color="textSecondary">
                {formatTime(item.updatedAt, timeZone, 'EEEE d MMMM, h:mm aaa')}
              </Text>
            </ListRow>
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

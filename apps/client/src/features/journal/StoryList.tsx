import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import { DOCUMENT_TYPE_LABELS } from '@childcare/core/documents/document.ts';
import type { JournalStory } from '@childcare/core/journal/journal.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MediaImage } from '../media/MediaImage';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useToday } from '../rooms/useToday';
import type { JournalListProps } from './journalListProps';
import { MonthHeading } from './MonthHeading';
import { createMonthRows } from './monthRows';
import { OUTCOME_DETAILS } from './OutcomeFilter';

function StoryRow({ story, today }: { story: JournalStory; today: string }): ReactElement {
  const navigator = useNavigator();
  const typeLabel = DOCUMENT_TYPE_LABELS[story.type];
  const title = story.title || typeLabel;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={story.excerpt}
      onPress={() => navigator.open('Document', { docId: story.id })}
      style={styles.row}
    >
      <Column fills gap={2}>
        <Text variant="caption" color="textSecondary">
          {typeLabel} · {formatRelativeDate(story.occurredOn, today)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {story.excerpt}
        </Text>
      </Column>
      {story.cover && <MediaImage media={story.cover} variant="thumbnail" style={styles.cover} />}
    </Touchable>
  );
}

export function StoryList({ child, outcomeCode, header }: JournalListProps): ReactElement {
  const today = useToday(child.roomId);
  const query = usePagedRouteQuery('listJournalStories', { childId: child.id, outcomeCode });
  useRefetchOnFocus('listJournalStories');
  return (
    <PagedList
      query={query}
      data={createMonthRows(query.data ?? [], { getDate: (story) => story.occurredOn, today })}
      subject="these stories"
      keyExtractor={(row) => row.items[0].id}
      ListHeaderComponent={header}
      renderItem={({ item: row }) => (
        <>
          <MonthHeading heading={row.heading} />
          <GroupedRow isFirst={row.heading !== null} isLast={row.isLastOfMonth}>
            <StoryRow story={row.items[0]} today={today} />
          </GroupedRow>
        </>
      )}
      emptyState={
        <EmptyState
          icon={BookOpen}
          title={outcomeCode ? `No stories linked to ${OUTCOME_DETAILS[outcomeCode].label}` : 'No stories yet'}
          message={
            outcomeCode
              ? 'Educators link only some stories to an outcome. Tap it again to see them all.'
              : `Stories about ${getShortName(child)} collect here as they are shared.`
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  cover: { width: 80, height: 80, borderRadius: 12 },
});

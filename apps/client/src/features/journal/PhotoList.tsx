import { formatDate } from '@childcare/core/dates/formatDate.ts';
import type { JournalPhoto } from '@childcare/core/journal/journal.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { EmptyState } from '../../ui/EmptyState';
import { useLayout } from '../../ui/layout';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { Gallery } from '../media/gallery/LazyGallery';
import { MediaImage } from '../media/MediaImage';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useToday } from '../rooms/useToday';
import type { JournalListProps } from './journalListProps';
import { MonthHeading } from './MonthHeading';
import { createMonthRows, type MonthRow } from './monthRows';

const TILE_GAP = 3;

function getPhotoLabel({ kind, occurredOn, caption }: JournalPhoto): string {
  return [`${kind === 'video' ? 'Video' : 'Photo'} from ${formatDate(occurredOn)}`, caption].filter(Boolean).join(': ');
}

export function PhotoList({ child, outcomeCode, header }: JournalListProps): ReactElement {
  const today = useToday(child.roomId);
  const columnCount = useLayout() === 'phone' ? 3 : 4;
  const query = usePagedRouteQuery('listJournalPhotos', { childId: child.id, outcomeCode });
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = query.data ?? [];
  useRefetchOnFocus('listJournalPhotos');

  function renderTile(photo: JournalPhoto | undefined, columnIndex: number): ReactElement {
    return photo ? (
      <Touchable
        key={columnIndex}
        aria-label={getPhotoLabel(photo)}
        onPress={() => setOpenIndex(photos.indexOf(photo))}
        style={styles.tile}
      >
        <MediaImage media={photo} variant="thumbnail" style={StyleSheet.absoluteFill} />
      </Touchable>
    ) : (
      <View key={columnIndex} style={styles.tile} />
    );
  }

  function renderRow({ item: row }: { item: MonthRow<JournalPhoto> }): ReactElement {
    return (
      <>
        <MonthHeading heading={row.heading} />
        <View style={[styles.row, row.heading !== null && styles.firstRow, row.isLastOfMonth && styles.lastRow]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => renderTile(row.items[columnIndex], columnIndex))}
        </View>
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={createMonthRows(photos, { getDate: (photo) => photo.occurredOn, today, columnCount })}
        subject="these photos"
        keyExtractor={(row) => row.items[0].id}
        ListHeaderComponent={header}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon={Images}
            title={outcomeCode ? 'No photos linked to this outcome' : 'No photos yet'}
            message={
              outcomeCode
                ? 'Tap the outcome again to see them all.'
                : `Photos of ${getShortName(child)} collect here, month by month.`
            }
          />
        }
      />
      {openIndex !== null && <Gallery media={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, marginBottom: TILE_GAP, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  tile: { flex: 1, aspectRatio: 1 },
});

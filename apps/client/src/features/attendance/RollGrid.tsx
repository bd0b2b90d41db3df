import { getFullName, getShortName, type Child } from '@childcare/core/people/child.ts';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useContentColumn, useLayout } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { formatStatus } from './attendanceLabels';
import { ChildTile } from './ChildTile';
import type { RollEntry } from './roll';

const TILE_GAP = 10;
const PHONE_TILE = { minWidth: 102, avatarSize: 54 };
const WIDE_TILE = { minWidth: 136, avatarSize: 76 };

interface Props {
  entries: RollEntry[];
  /** The unfiltered roll's children. Those who share a first name are shown with their full name. */
  allChildren: Child[];
  isToday: boolean;
  selectedChildId: string | undefined;
  /** The width that a side panel takes from the screen. */
  reservedWidth: number;
  header: ReactElement;
  emptyState: ReactElement;
  onPress(childId: string): void;
  onOpen(childId: string): void;
  onRefresh(): Promise<unknown>;
}

/** A row of tiles, or a heading. */
type GridRow = RollEntry[] | string;

function splitIntoRows(entries: RollEntry[], columnCount: number): RollEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function createRows(entries: RollEntry[], columnCount: number): GridRow[] {
  const bookedEntries = entries.filter((entry) => entry.isBooked);
  const otherEntries = entries.filter((entry) => !entry.isBooked);
  return [
    ...splitIntoRows(bookedEntries, columnCount),
    ...(otherEntries.length > 0 ? ['Not booked'] : []),
    ...splitIntoRows(otherEntries, columnCount),
  ];
}

function getTileName(child: Child, allChildren: Child[]): string {
  const name = getShortName(child);
  return allChildren.some((other) => other !== child && getShortName(other) === name) ? getFullName(child) : name;
}

export function RollGrid(props: Props): ReactElement {
  const { entries, allChildren, isToday, selectedChildId, reservedWidth, onPress, onOpen } = props;
  const { width, padding } = useContentColumn('full');
  const { fontScale } = useWindowDimensions();
  const { minWidth, avatarSize } = useLayout() === 'phone' ? PHONE_TILE : WIDE_TILE;
  const refreshControl = useRefreshControl(props.onRefresh);
  const tileWidth = minWidth * Math.max(1, fontScale) + TILE_GAP;
  const columnCount = Math.max(1, Math.floor((width - reservedWidth + TILE_GAP) / tileWidth));

  function renderTile(entry: RollEntry): ReactElement {
    return (
      <ChildTile
        child={entry.child}
        name={getTileName(entry.child, allChildren)}
        status={entry.status}
        statusLabel={formatStatus(entry, isToday)}
        syncStatus={entry.syncStatus}
        avatarSize={avatarSize}
        isSelected={entry.child.id === selectedChildId}
        onPress={onPress}
        onOpen={onOpen}
      />
    );
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (typeof row === 'string') {
      return (
        <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
          {row}
        </Text>
      );
    }
    return (
      <Row gap={TILE_GAP} style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <Row key={columnIndex} fills style={styles.cell}>
            {row[columnIndex] && renderTile(row[columnIndex])}
          </Row>
        ))}
      </Row>
    );
  }

  return (
    <FlashList
      data={createRows(entries, columnCount)}
      renderItem={renderRow}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: padding }}
      refreshControl={refreshControl}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
    />
  );
}

export function RollGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((rowIndex) => (
        <Row key={rowIndex} gap={TILE_GAP}>
          {[0, 1, 2].map((columnIndex) => (
            <Column key={columnIndex} fills>
              <SkeletonBlock height={134} radius={RADIUS.card} />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 10 },
  row: { alignItems: 'stretch', paddingBottom: TILE_GAP },
  cell: { alignItems: 'stretch' },
});

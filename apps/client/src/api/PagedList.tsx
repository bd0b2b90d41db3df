import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../ui/Button';
import { useContentStyle, type ContentWidth } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { useRefreshControl } from '../ui/useRefreshControl';
import { QueryBoundary } from './QueryBoundary';

interface Props<Item> extends Omit<FlashListProps<Item>, 'ListEmptyComponent' | 'ListFooterComponent'> {
  query: UseInfiniteQueryResult<unknown[]>;
  subject: string;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  width?: ContentWidth;
}

/** A virtualised, endless list with pull to refresh. `data` is the query's items, or rows derived from them. */
export function PagedList<Item>({
  query,
  subject,
  emptyState,
  skeleton,
  width = 'reading',
  ...listProps
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useContentStyle(width);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <QueryBoundary query={query} subject={subject} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        <View style={{ paddingVertical: 16, alignItems: 'center' }}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} aria-label="Loading more" />}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <Button variant="text" label="Show more" onPress={loadNextPage} />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

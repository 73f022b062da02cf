import type { ComponentType, ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { getDayLabel } from './dayLabel';
import { LoadErrorState } from './LoadErrorState';
import { LoadingState } from './LoadingState';
import type { ScreenListProps } from './ScreenBody';
import { Text } from './Text';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

interface DatedItem {
  readonly id: string;
  readonly localDate: LocalDate;
}

export interface DatedListProps<Item> extends Partial<ScreenListProps> {
  query: {
    status: 'loading' | 'ready' | 'error';
    /** Ordered by `localDate`. */
    items: readonly Item[];
    hasMore: boolean;
    loadMore: () => void;
    retry: () => void;
  };
  today: LocalDate;
  ItemComponent: ComponentType<{ item: Item }>;
  emptyState: ReactElement;
  initialNumToRender?: number;
  testID?: string;
}

/** A virtualised, paged list with a heading above the first item of each date. */
export function DatedList<Item extends DatedItem>({
  query,
  today,
  ItemComponent,
  emptyState,
  ...listProps
}: DatedListProps<Item>) {
  const styles = useStyles();
  const translator = useTranslation();
  const { items, status, loadMore } = query;

  return (
    <FlatList
      {...listProps}
      data={items}
      keyExtractor={({ id }) => id}
      windowSize={RENDER_WINDOW_SIZE}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      renderItem={({ item, index }) => (
        <>
          {item.localDate !== items[index - 1]?.localDate && (
            <Text variant="label" tone="quiet" heading style={styles.heading}>
              {getDayLabel(item.localDate, today, translator)}
            </Text>
          )}
          <ItemComponent item={item} />
        </>
      )}
      // A component, because FlatList overwrites the `style` of an element.
      ListEmptyComponent={status === 'ready' ? () => emptyState : null}
      ListFooterComponent={<ListStatus {...query} />}
      ListFooterComponentStyle={status !== 'ready' && styles.status}
    />
  );
}

function ListStatus({ status, hasMore, retry }: DatedListProps<DatedItem>['query']) {
  if (status === 'error') {
    return <LoadErrorState onRetry={retry} />;
  }
  return status === 'loading' || hasMore ? <LoadingState /> : null;
}

const useStyles = createStyles(({ spacing }) => ({
  status: { flexGrow: 1 },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));

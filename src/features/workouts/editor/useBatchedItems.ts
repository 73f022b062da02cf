import { useEffect, useState } from 'react';

/** Enough rows to fill a phone's screen. */
const BATCH_SIZE = 6;
/** Leaves the JavaScript thread free for input between two batches, as FlatList does. */
const BATCH_INTERVAL_MS = 50;

/**
 * Returns the first batch of `items`, and then one more batch at a time until it has them all.
 * The sortable grid is not virtualized, so a long list would otherwise delay the first frame.
 */
export function useBatchedItems<Item>(items: Item[]): Item[] {
  const [limit, setLimit] = useState(BATCH_SIZE);
  const hasMore = limit < items.length;

  useEffect(() => {
    if (!hasMore) return;
    const timer = setTimeout(() => setLimit(limit + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasMore, limit]);

  return hasMore ? items.slice(0, limit) : items;
}

import { useCallback, useEffect, useRef, useState } from 'react';

import type { Db } from '@/storage/database';
import type { PageRequest } from '@/storage/repositories/paging';

import { getDatabase } from './database';
import { useUserData } from './userData';

export const PAGE_SIZE = 30;

export type PageQuery<Item> = (db: Db, request: PageRequest<Item>) => Promise<Item[]>;

interface PagedResult<Item> {
  /** After an error, `items` holds what had loaded before it. */
  readonly status: 'loading' | 'ready' | 'error';
  readonly items: readonly Item[];
  readonly hasMore: boolean;
}

/** Given the items loaded so far: the ones to keep, and how many to read after them. */
type LoadStrategy = <Item>(loaded: readonly Item[]) => { kept: readonly Item[]; limit: number };

const appendPage: LoadStrategy = (loaded) => ({ kept: loaded, limit: PAGE_SIZE });

const reloadPages: LoadStrategy = (loaded) => ({
  kept: [],
  limit: PAGE_SIZE * Math.max(1, Math.ceil(loaded.length / PAGE_SIZE)),
});

/**
 * Reads `selectPage` one page at a time, and reads the loaded pages again after each
 * `writeUserData`. `selectPage` must be referentially stable.
 */
export function usePagedQuery<Item>(selectPage: PageQuery<Item>) {
  const userData = useUserData();
  const loadedItems = useRef<readonly Item[]>([]);
  const [result, setResult] = useState<PagedResult<Item>>({
    status: 'loading',
    items: [],
    hasMore: false,
  });

  const loadItems = useCallback(
    (strategy: LoadStrategy) => {
      // The cursor is read inside the database queue, so overlapping calls never repeat a page.
      getDatabase()
        .read(async (db) => {
          const { kept, limit } = strategy(loadedItems.current);
          const rows = await selectPage(db, { after: kept.at(-1), limit: limit + 1 });
          loadedItems.current = [...kept, ...rows.slice(0, limit)];
          setResult({ status: 'ready', items: loadedItems.current, hasMore: rows.length > limit });
        })
        .catch(() => setResult((previous) => ({ ...previous, status: 'error' })));
    },
    [selectPage],
  );

  useEffect(() => loadItems(reloadPages), [loadItems, userData]);

  return {
    ...result,
    loadMore: () => {
      if (result.status === 'ready' && result.hasMore) loadItems(appendPage);
    },
    /** Repeats both kinds of read, as either may have failed. */
    retry: () => {
      loadItems(reloadPages);
      if (result.hasMore) loadItems(appendPage);
    },
  };
}

import { useEffect, useReducer, useState } from 'react';

import type { DbOperation } from '@/storage/database';

import { getDatabase } from './database';
import { useUserData } from './userData';

type QueryResult<Data> =
  | { readonly status: 'loading' | 'error'; readonly data?: undefined }
  | { readonly status: 'ready'; readonly data: Data };

export type StoredQuery<Data> = QueryResult<Data> & { readonly retry: () => void };

/**
 * Runs `query`, and again after each `writeUserData`. The previous result stays until the next one
 * arrives. `query` must be referentially stable: a module function, or from `useCallback`.
 */
export function useStoredQuery<Data>(query: DbOperation<Data>): StoredQuery<Data> {
  const userData = useUserData();
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });

  useEffect(() => {
    // The database queue delivers results in call order, so the latest query's result comes last.
    getDatabase()
      .read(query)
      .then(
        (data) => setResult({ status: 'ready', data }),
        () => setResult({ status: 'error' }),
      );
  }, [query, userData, attemptCount]);

  return { ...result, retry };
}

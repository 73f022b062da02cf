import { desc, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export interface PageRequest<Item> {
  /** The last item of the previous page. Absent for the first page. */
  readonly after?: Item;
  readonly limit: number;
}

/** The clauses of a descending keyset page. `keys` must identify a row, so that ties are stable. */
export function createKeysetClauses<Key extends string>(
  table: Record<NoInfer<Key>, SQLiteColumn>,
  keys: readonly Key[],
  after: Record<NoInfer<Key>, string | number> | undefined,
) {
  const columns = keys.map((key) => table[key]);
  return {
    where: after && sql`${columns} < ${keys.map((key) => after[key])}`,
    orderBy: columns.map(desc),
  };
}

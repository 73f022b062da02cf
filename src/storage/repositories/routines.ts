import { desc, eq } from 'drizzle-orm';

import type { Routine } from '@/domain/routine';

import { routines } from '../schema';
import type { Orm } from './orm';

export function createRoutineRepository(orm: Orm) {
  return {
    /** Newest first. Editing a routine does not move it. */
    async selectAll(): Promise<Routine[]> {
      return orm.select().from(routines).orderBy(desc(routines.createdAt), routines.id);
    },

    async selectById(id: string): Promise<Routine | null> {
      const [routine] = await orm.select().from(routines).where(eq(routines.id, id));
      return routine ?? null;
    },

    /** A routine that is already stored keeps its `createdAt`. */
    async upsert(routine: Routine): Promise<void> {
      const { name, items, updatedAt } = routine;
      await orm
        .insert(routines)
        .values(routine)
        .onConflictDoUpdate({ target: routines.id, set: { name, items, updatedAt } });
    },

    async delete(id: string): Promise<void> {
      await orm.delete(routines).where(eq(routines.id, id));
    },
  };
}

import { desc, eq } from 'drizzle-orm';

import type { Routine } from '@/domain/routine';

import type { Db } from './database';
import { routines } from './schema';

/** Newest first. Editing a routine does not move it. */
export async function selectRoutines(db: Db): Promise<Routine[]> {
  return db.select().from(routines).orderBy(desc(routines.createdAt), routines.id);
}

export async function selectRoutine(db: Db, id: string): Promise<Routine | null> {
  const [routine] = await db.select().from(routines).where(eq(routines.id, id));
  return routine ?? null;
}

/** A routine that is already stored keeps its `createdAt`. */
export async function upsertRoutine(db: Db, routine: Routine): Promise<void> {
  const { name, items, updatedAt } = routine;
  await db
    .insert(routines)
    .values(routine)
    .onConflictDoUpdate({ target: routines.id, set: { name, items, updatedAt } });
}

export async function deleteRoutine(db: Db, id: string): Promise<void> {
  await db.delete(routines).where(eq(routines.id, id));
}

import type { Routine } from '@/domain/routine';
import { getServices } from '@/services';

import { writeUserData } from './userData';

/** Updates the routine with `id`, or creates one when `id` is omitted. Resolves with the id. */
export async function saveRoutine(
  { name, items }: Pick<Routine, 'name' | 'items'>,
  id = getServices().device.createUuid(),
): Promise<string> {
  const now = getServices().clock.now();
  await writeUserData((db) =>
    db.routines.upsert({ id, name, items, createdAt: now, updatedAt: now }),
  );
  return id;
}

export function removeRoutine(id: string): Promise<void> {
  return writeUserData((db) => db.routines.delete(id));
}

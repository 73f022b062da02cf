import type { Checkpoint } from '@/domain/checkpoint';

import type { Db } from './database';
import { checkpoints } from './schema';

export async function selectCheckpoint(db: Db): Promise<Checkpoint | null> {
  const [checkpoint] = await db.select().from(checkpoints);
  return checkpoint ?? null;
}

export async function deleteCheckpoint(db: Db): Promise<void> {
  await db.delete(checkpoints);
}

export async function replaceCheckpoint(db: Db, checkpoint: Checkpoint): Promise<void> {
  await deleteCheckpoint(db);
  await db.insert(checkpoints).values(checkpoint);
}

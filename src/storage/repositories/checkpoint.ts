import type { Checkpoint } from '@/domain/checkpoint';

import { checkpoints } from '../schema';
import type { Orm } from './orm';

export function createCheckpointRepository(orm: Orm) {
  return {
    async delete(): Promise<void> {
      await orm.delete(checkpoints);
    },

    async replace(checkpoint: Checkpoint): Promise<void> {
      await orm.delete(checkpoints);
      await orm.insert(checkpoints).values(checkpoint);
    },
  };
}

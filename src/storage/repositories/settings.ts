import type { Settings } from '@/domain/settings';
import type { SqlConnection } from '@/services/sql';

import { settings } from '../schema';
import { selectSettings } from '../startupData';
import type { Orm } from './orm';

export function createSettingsRepository(orm: Orm, connection: SqlConnection) {
  return {
    select: () => selectSettings(connection),

    async upsert(changes: Partial<Settings>): Promise<void> {
      for (const [name, setting] of Object.entries(changes)) {
        const value = JSON.stringify(setting);
        await orm
          .insert(settings)
          .values({ name, value })
          .onConflictDoUpdate({ target: settings.name, set: { value } });
      }
    },
  };
}

export type SettingsRepository = ReturnType<typeof createSettingsRepository>;

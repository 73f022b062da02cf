import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Db } from './database';
import { settings } from './schema';

export async function selectSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...stored };
}

export async function upsertSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  for (const [name, setting] of Object.entries(changes)) {
    const value = JSON.stringify(setting);
    await db
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
  }
}

import type { Checkpoint } from '@/domain/checkpoint';
import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { LocalDate } from '@/domain/localDate';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { SqlConnection, SqlValue } from '@/services/sql';

import { USER_DATA_SQL, type UserData } from './userData';

/** Everything that the stores hold. Plain SQL reads it, so that start-up does not load Drizzle. */
export interface StartupData {
  readonly settings: Settings;
  readonly entitlement: Entitlement;
  readonly checkpoint: Checkpoint | null;
  readonly userData: UserData;
}

const SETTINGS_SQL = 'select json_group_object(name, json(value)) from settings';

const ENTITLEMENT_SQL = `
  select json_object(
    'isPro', json(iif(is_pro, 'true', 'false')),
    'productId', product_id,
    'expiresAt', expires_at,
    'lastVerifiedAt', last_verified_at
  ) from entitlements`;

const CHECKPOINT_SQL = `
  select json_object('header', json(header), 'progress', json(progress), 'savedAt', saved_at)
  from checkpoints`;

/** Runs `queries` as one statement. Each returns one JSON value, which is null if it has no row. */
async function selectJsonValues<Values extends unknown[]>(
  connection: SqlConnection,
  queries: { [Index in keyof Values]: string },
  parameters: SqlValue[] = [],
): Promise<Values> {
  const columns = queries.map((query) => `json((${query}))`).join(', ');
  const [row] = await connection.executeStatement(`select json_array(${columns})`, parameters);
  return JSON.parse(String(row?.[0]));
}

function addDefaults(changedSettings: Partial<Settings>): Settings {
  return { ...DEFAULT_SETTINGS, ...changedSettings };
}

export async function selectStartupData(
  connection: SqlConnection,
  firstRecentDate: LocalDate,
): Promise<StartupData> {
  const [changedSettings, entitlement, checkpoint, userData] = await selectJsonValues<
    [Partial<Settings>, Entitlement | null, Checkpoint | null, UserData]
  >(connection, [SETTINGS_SQL, ENTITLEMENT_SQL, CHECKPOINT_SQL, USER_DATA_SQL], [firstRecentDate]);
  return {
    settings: addDefaults(changedSettings),
    entitlement: entitlement ?? FREE_ENTITLEMENT,
    checkpoint,
    userData,
  };
}

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [changedSettings] = await selectJsonValues<[Partial<Settings>]>(connection, [SETTINGS_SQL]);
  return addDefaults(changedSettings);
}

export async function selectUserData(
  connection: SqlConnection,
  firstRecentDate: LocalDate,
): Promise<UserData> {
  const [userData] = await selectJsonValues<[UserData]>(
    connection,
    [USER_DATA_SQL],
    [firstRecentDate],
  );
  return userData;
}

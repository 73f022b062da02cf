import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Cues } from './cues';
import type { Device } from './device';
import type { Files } from './files';
import type { Flags } from './flags';
import type { Interruptions } from './interruptions';
import type { Reminders } from './reminders';
import type { Speaker } from './speaker';
import type { SqlConnection } from './sql';
import type { SurfaceServices } from './surfaces';

/** What an entry point hands to the app. An optional service is absent where a platform lacks it. */
export interface Services extends SurfaceServices {
  readonly clock: Clock;
  readonly device: Device;
  readonly files: Files;
  readonly flags: Flags;
  readonly openSqlConnection: () => Promise<SqlConnection>;
  readonly speaker: Speaker;
  readonly cues: Cues;
  readonly interruptions?: Interruptions;
  readonly billing?: Billing;
  readonly reminders?: Reminders;
}

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices() was called before installServices().');
  return installedServices;
}

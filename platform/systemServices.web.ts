import { speaker } from './speaker';
import { openSqlConnection } from './sqlConnection';
import type { SystemServices } from './systemServices.types';
import { browserClock } from './web/clock';
import { browserCues } from './web/cues';

export const systemServices: SystemServices = {
  clock: browserClock,
  openSqlConnection,
  speaker,
  cues: browserCues,
};

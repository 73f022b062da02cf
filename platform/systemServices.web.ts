import { speaker } from './speaker';
import { openSqlConnection } from './sqlConnection';
import type { SystemServices } from './systemServices.types';
import { browserCues } from './web/cues';

export const systemServices: SystemServices = { openSqlConnection, speaker, cues: browserCues };

import type { Services } from '@/services';
import type { SurfaceServices } from '@/services/surfaces';

/** The services whose implementation differs between iOS, Android and the browser. */
export type SystemServices = SurfaceServices &
  Pick<Services, 'clock' | 'openSqlConnection' | 'speaker' | 'cues' | 'interruptions'>;

import type { Services } from '@/services';

import { platformServices } from '../platform/services';
import { browserRecorders } from './standIns/browserRecorders';
import { devBilling } from './standIns/devBilling';
import { loadClockOffset, offsetClock } from './standIns/offsetClock';
import { simulatedInterruptions } from './standIns/simulatedInterruptions';

export const devServices: Services = {
  ...platformServices,
  ...browserRecorders,
  billing: devBilling,
  clock: offsetClock,
  interruptions: simulatedInterruptions,
  // The app reads no stored time before its database opens, so the offset loads with it.
  openSqlConnection: () => loadClockOffset().then(platformServices.openSqlConnection),
};

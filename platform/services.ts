import type { Services } from '@/services';

import { commonServices } from './commonServices';
import { reminders } from './reminders';

export const platformServices: Services = { ...commonServices, reminders };

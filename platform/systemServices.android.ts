import { registerSessionTask, serviceBackgroundSession } from './android/backgroundSession';
import { androidCues } from './android/cues';
import { notificationLockScreen } from './android/lockScreen';
import { androidSpeaker } from './android/speaker';
import { androidWidgets, registerWidgetTask } from './android/widgets';
import { createPhoneClock } from './phoneClock';
import { openSqlConnection } from './sqlConnection';
import type { SystemServices } from './systemServices.types';
import { HandsFree } from '../modules/hands-free/androidModule';

// Android can start a headless task as soon as the bundle has loaded, with no screen mounted.
registerSessionTask();
registerWidgetTask();

export const systemServices: SystemServices = {
  clock: createPhoneClock(HandsFree),
  openSqlConnection,
  speaker: androidSpeaker,
  cues: androidCues,
  interruptions: { addListener: (listener) => HandsFree.addListener('onInterruption', listener) },
  backgroundSession: serviceBackgroundSession,
  lockScreen: notificationLockScreen,
  widgets: androidWidgets,
};

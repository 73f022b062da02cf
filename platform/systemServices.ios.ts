import { defaultDatabaseDirectory } from 'expo-sqlite';

import { iosBackgroundSession } from './ios/backgroundSession';
import { iosCues } from './ios/cues';
import { liveActivityLockScreen } from './ios/lockScreen';
import { iosSpeaker } from './ios/speaker';
import { iosWidgets } from './ios/widgets';
import { createPhoneClock } from './phoneClock';
import { openSqlConnection } from './sqlConnection';
import type { SystemServices } from './systemServices.types';
import { HandsFree } from '../modules/hands-free/iosModule';

export const systemServices: SystemServices = {
  clock: createPhoneClock(HandsFree),
  async openSqlConnection() {
    await HandsFree.excludeFromBackup(defaultDatabaseDirectory);
    return openSqlConnection();
  },
  speaker: iosSpeaker,
  cues: iosCues,
  interruptions: { addListener: (listener) => HandsFree.addListener('onInterruption', listener) },
  backgroundSession: iosBackgroundSession,
  lockScreen: liveActivityLockScreen,
  widgets: iosWidgets,
  shortcutInbox: {
    listFiles: () => HandsFree.listInboxFiles(),
    deleteFile: (name) => HandsFree.deleteInboxFile(name),
    reportStartResult: (messageId, hasStarted) =>
      HandsFree.reportStartResult(messageId, hasStarted),
    addListener: (listener) => HandsFree.addListener('onInboxChange', listener),
  },
};

import { getTranslator } from '@/i18n';
import type { LockScreen, LockScreenContent } from '@/services/lockScreen';

import { HandsFree, type NotificationContent } from '../../modules/hands-free/androidModule';

let shownNotification: NotificationContent | undefined;

function createNotification(content: LockScreenContent): NotificationContent {
  const { t, format } = getTranslator();
  const labels = [content.stepText, content.statusText, content.timer ? '' : content.fixedTimeText];
  return {
    channelName: t('surfaces.notificationChannel'),
    title: content.exerciseTitle,
    text: format.labels(...labels.filter(Boolean)),
    subText: content.sessionTitle,
    timerEndsAt: content.timer?.endsAt ?? null,
    buttons: content.buttons,
  };
}

export const notificationLockScreen: LockScreen = {
  needsNotificationPermission: true,
  showSession(content) {
    shownNotification = createNotification(content);
    void HandsFree.setNotification(shownNotification);
  },
  /** Only the end of the service removes its notification, so it reads "Done" until then. */
  hideSession() {
    if (!shownNotification) return;
    const title = getTranslator().t('common.done');
    void HandsFree.setNotification({
      ...shownNotification,
      title,
      text: '',
      timerEndsAt: null,
      buttons: [],
    });
    shownNotification = undefined;
  },
  addCommandListener(listener) {
    HandsFree.addListener('onCommand', ({ command }) => listener(command));
  },
};

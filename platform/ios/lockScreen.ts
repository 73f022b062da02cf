import { addUserInteractionListener, createLiveActivity, type LiveActivity } from 'expo-widgets';

import {
  LOCK_SCREEN_COMMANDS,
  type LockScreen,
  type LockScreenContent,
} from '@/services/lockScreen';

import { SessionActivity, type SessionActivityProps } from './SessionActivity';
import { WIDGET_COLORS } from '../widgetConstants';

const activityFactory = createLiveActivity('SessionActivity', SessionActivity);
let activity: LiveActivity<SessionActivityProps> | undefined;

async function startOrUpdateActivity(content: LockScreenContent): Promise<void> {
  const props = { content, colors: WIDGET_COLORS };
  const staleDate = content.staleAt === undefined ? undefined : new Date(content.staleAt);
  if (activity) await activity.update(props, staleDate);
  else activity = activityFactory.start(props, undefined, staleDate);
}

async function endActivities(): Promise<void> {
  activity = undefined;
  await Promise.all(activityFactory.getInstances().map((instance) => instance.end('immediate')));
}

/** The calls reject when the user has disabled or dismissed the activity, which needs no message. */
export const liveActivityLockScreen: LockScreen = {
  showSession: (content) => void startOrUpdateActivity(content).catch(() => undefined),
  hideSession: () => void endActivities().catch(() => undefined),
  addCommandListener(listener) {
    addUserInteractionListener(({ target }) => {
      const command = LOCK_SCREEN_COMMANDS.find((candidate) => candidate === target);
      if (command) listener(command);
    });
  },
};

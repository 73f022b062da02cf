import { createStore } from 'zustand';

import type { BackgroundState } from '@/services/backgroundSession';
import type { LockScreenCommand, LockScreenContent } from '@/services/lockScreen';
import type { InboxFile } from '@/services/shortcutInbox';
import type { SurfaceServices } from '@/services/surfaces';
import type { WidgetEntry } from '@/services/widgets';

interface RecordedSurfaces {
  readonly background: BackgroundState | null;
  readonly lockScreen: LockScreenContent | null;
  readonly timeline: readonly WidgetEntry[];
  readonly inboxFiles: readonly InboxFile[];
  /** The answer to the latest start shortcut. */
  readonly hasStarted: boolean | null;
}

/** In-memory system surfaces that record what the app sends, and send what a user would. */
export function createSurfaceRecorder() {
  const store = createStore<RecordedSurfaces>(() => ({
    background: null,
    lockScreen: null,
    timeline: [],
    inboxFiles: [],
    hasStarted: null,
  }));
  let commandListener: ((command: LockScreenCommand) => void) | undefined;
  let inboxListener: (() => void) | undefined;

  const services: Required<SurfaceServices> = {
    backgroundSession: { applyState: (background) => store.setState({ background }) },
    lockScreen: {
      showSession: (lockScreen) => store.setState({ lockScreen }),
      hideSession: () => store.setState({ lockScreen: null }),
      addCommandListener(listener) {
        commandListener = listener;
      },
    },
    widgets: { replaceTimeline: async (timeline) => store.setState({ timeline }) },
    shortcutInbox: {
      listFiles: async () => store.getState().inboxFiles,
      async deleteFile(name) {
        const inboxFiles = store.getState().inboxFiles.filter((file) => file.name !== name);
        store.setState({ inboxFiles });
      },
      reportStartResult: async (_messageId, hasStarted) => store.setState({ hasStarted }),
      addListener(listener) {
        inboxListener = listener;
      },
    },
  };

  return {
    store,
    services,
    pressButton: (command: LockScreenCommand) => commandListener?.(command),
    addInboxFile(file: InboxFile): void {
      store.setState(({ inboxFiles }) => ({ inboxFiles: [...inboxFiles, file] }));
      inboxListener?.();
    },
  };
}

export type SurfaceRecorder = ReturnType<typeof createSurfaceRecorder>;

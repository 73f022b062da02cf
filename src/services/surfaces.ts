import type { BackgroundSession } from './backgroundSession';
import type { LockScreen } from './lockScreen';
import type { ShortcutInbox } from './shortcutInbox';
import type { Widgets } from './widgets';

/** The parts of the app that the operating system hosts. A browser has none of them. */
export interface SurfaceServices {
  readonly backgroundSession?: BackgroundSession;
  readonly lockScreen?: LockScreen;
  readonly widgets?: Widgets;
  /** Absent on Android, whose shortcuts are links. */
  readonly shortcutInbox?: ShortcutInbox;
}

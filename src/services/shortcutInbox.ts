export interface InboxFile {
  readonly name: string;
  /** Unvalidated JSON. */
  readonly text: string;
}

/** The files that voice shortcuts write, whether or not the app is running. */
export interface ShortcutInbox {
  listFiles(): Promise<readonly InboxFile[]>;
  /** Does nothing when `name` does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Answers the waiting start shortcut, which opens the app unless `hasStarted` is true. */
  reportStartResult(messageId: string, hasStarted: boolean): Promise<void>;
  /** Calls `listener` after a file has been added. */
  addListener(listener: () => void): void;
}

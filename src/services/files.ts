export interface TextFile {
  readonly name: string;
  readonly mimeType: 'text/csv' | 'application/json';
  /** Written as UTF-8. */
  readonly text: string;
}

interface PickedFile {
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Frees the app's copy. The user's file is not changed. */
  release(): void;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads `file` in a browser. */
  exportFile(file: TextFile): Promise<void>;
  /** Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of exported and picked files. */
  deleteTemporaryFiles(): Promise<void>;
}

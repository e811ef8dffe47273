export interface IncomingFile {
  readonly name: string;
  readonly sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if there is one. */
  deleteCopy(): Promise<void>;
}

/** Reads text and files from other apps. */
export interface ImportReader {
  readClipboard(): Promise<string>;
  /** Resolves with `null` if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Returns the file of a `file:` or `content:` URI that another app opened. */
  openFile(uri: string): IncomingFile;
  /** Returns the text or file that was shared into the app, if any. */
  takeSharedItem(): string | IncomingFile | null;
}

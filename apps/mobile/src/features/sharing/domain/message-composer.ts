import type { ExportedFile } from '@northing/formats';

export interface MailDraft {
  readonly subject: string;
  readonly body: string;
  readonly attachment?: ExportedFile;
}

/** Hands text and files to other apps. No call proves that anything was sent. */
export interface MessageComposer {
  isSmsAvailable(): Promise<boolean>;
  isMailAvailable(): Promise<boolean>;
  /** Resolves when the composer closes. Only iOS reports a cancellation. */
  composeSms(text: string): Promise<{ readonly isCancelled: boolean }>;
  composeMail(draft: MailDraft): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: ExportedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}

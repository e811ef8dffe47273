import type { ExportedFile } from '@northing/formats';

/** Hands `file` to the browser's download manager. */
export function downloadFile({ fileName, mimeType, text }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

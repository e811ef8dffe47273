import { type GroupMap, MAX_MAP_UPLOAD_SIZE_BYTES } from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { t } from '../../../core/i18n/translate';

/** A failure is a message in the user's words. */
export type SendMapArchive = (
  file: File,
  options: { signal: AbortSignal; onProgress: (fraction: number) => void }
) => Promise<Result<GroupMap, string>>;

interface RunningUpload {
  readonly fileName: string;
  readonly percent: number;
  readonly cancelUpload: () => void;
}

export interface MapUploader {
  readonly store: StoreApi<{ readonly upload: RunningUpload | null }>;
  /** Resolves with `null` if the upload is cancelled. */
  readonly uploadArchive: (
    file: File
  ) => Promise<Result<GroupMap | null, string>>;
}

export function createMapUploader(sendArchive: SendMapArchive): MapUploader {
  const store = createStore<{ upload: RunningUpload | null }>(() => ({
    upload: null,
  }));

  async function uploadArchive(
    file: File
  ): Promise<Result<GroupMap | null, string>> {
    if (file.size > MAX_MAP_UPLOAD_SIZE_BYTES)
      return err(t('serverError.map-too-large'));

    const controller = new AbortController();
    const upload = {
      fileName: file.name,
      percent: 0,
      cancelUpload: () => controller.abort(),
    };
    store.setState({ upload });
    const result = await sendArchive(file, {
      signal: controller.signal,
      onProgress: (fraction) =>
        store.setState({
          upload: { ...upload, percent: Math.floor(fraction * 100) },
        }),
    });
    store.setState({ upload: null });
    return controller.signal.aborted ? ok(null) : result;
  }
  return { store, uploadArchive };
}

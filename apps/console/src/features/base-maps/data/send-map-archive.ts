import {
  type GroupMap,
  groupMapSchema,
  mapUploadErrorSchema,
} from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';

import { isTextKey, t } from '../../../core/i18n/translate';
import type { SendMapArchive } from '../domain/map-uploader';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const sendMapArchive: SendMapArchive = (file, { signal, onProgress }) =>
  new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open(
      'POST',
      `/group/maps?${new URLSearchParams({ fileName: file.name })}`
    );
    request.setRequestHeader('Content-Type', 'application/zip');
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onloadend = () => resolve(parseResponse(request));
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });

function parseResponse({
  status,
  response,
}: XMLHttpRequest): Result<GroupMap, string> {
  const map = groupMapSchema.safeParse(response).data;
  if (map) return ok(map);

  const { code, reason } = mapUploadErrorSchema.safeParse(response).data ?? {};
  const textKey = reason
    ? `offlineMaps.error.${reason}`
    : `serverError.${code}`;
  if (isTextKey(textKey)) return err(t(textKey));
  return err(
    t(
      status === 413
        ? 'groupMaps.error.proxyLimit'
        : 'groupMaps.error.interrupted'
    )
  );
}

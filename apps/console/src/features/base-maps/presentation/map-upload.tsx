import { UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../core/components/button';
import { FileButton } from '../../../core/components/file-button';
import { useCore } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showBounds } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { GROUP_MAPS_QUERY_KEY } from './base-map-queries';
import styles from './base-maps.module.css';
import { useMapUploader } from './map-uploader-context';

export function MapUpload(): ReactNode {
  const map = useMap();
  const { toasts, queryClient } = useCore();
  const { store, uploadArchive } = useMapUploader();
  const { upload } = useStore(store);

  async function uploadFile(file: File): Promise<void> {
    toasts.closeToast();
    const result = await uploadArchive(file);
    void queryClient.invalidateQueries({ queryKey: [GROUP_MAPS_QUERY_KEY] });
    if (result.isErr()) return toasts.showError(result.error);
    if (result.value === null) return;

    toasts.showMessage(t('groupMaps.uploaded', { name: result.value.name }));
    showBounds(map, result.value);
  }

  if (upload === null) {
    return (
      <FileButton
        icon={UploadIcon}
        label={t('groupMaps.upload')}
        accept=".zip"
        onPick={(file) => void uploadFile(file)}
      />
    );
  }
  const { fileName, percent, cancelUpload } = upload;
  const isSent = percent === 100;
  return (
    <div className={styles.item}>
      <strong>{fileName}</strong>
      <progress
        aria-label={fileName}
        max={100}
        value={isSent ? undefined : percent}
      />
      <div className="row">
        <p className="grow secondary tabular">
          {t(isSent ? 'offlineMaps.checking' : 'groupMaps.uploading', {
            percent,
          })}
        </p>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isSent}
          onClick={cancelUpload}
        />
      </div>
    </div>
  );
}

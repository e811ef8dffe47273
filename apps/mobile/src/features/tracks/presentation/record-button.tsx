import Footprints from 'lucide-react-native/icons/footprints';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';

import { useRecorderState } from './tracks-context';
import { useRecorderActions } from './use-recorder-actions';

/** Starts a recording, or stops the current one. */
export function RecordButton(): ReactNode {
  const { startRecording } = useRecorderActions();
  const hasRecording = useRecorderState((state) => state.recording !== null);
  if (hasRecording) return <StopButton />;

  return (
    <IconButton
      variant="map"
      icon={Footprints}
      color="track"
      label={t('tracks.recorder.start')}
      onPress={startRecording}
    />
  );
}

/** Asks first, because a finished track cannot be resumed. */
function StopButton(): ReactNode {
  const { stopRecording } = useRecorderActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant="map"
        icon={Square}
        color="track"
        label={t('tracks.recorder.stop')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('tracks.stop.title')}
          message={t('tracks.stop.message')}
          confirmLabel={t('tracks.stop.confirm')}
          onConfirm={stopRecording}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

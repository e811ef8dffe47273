import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useLimits } from '@/features/licence/presentation/licence-context';

import { formatDuration } from '../domain/format-duration';
import { openTrackScreen } from './open-track-screen';
import { useTracksFeature } from './tracks-context';

/** Each action reports its own outcome. */
interface RecorderActions {
  /** Starts a track, or resumes the paused one. */
  readonly startRecording: () => void;
  readonly pauseRecording: () => void;
  readonly stopRecording: () => void;
}

export function useRecorderActions(): RecorderActions {
  const { toasts } = useCore();
  const { recorder } = useTracksFeature();
  const { trackDurationSec } = useLimits();

  return {
    startRecording: async () => {
      const isNewTrack = recorder.store.getState().recording === null;
      const result = await recorder.startRecording();
      if (result.isErr()) {
        toasts.showError(result.error);
      } else if (
        result.value &&
        isNewTrack &&
        Number.isFinite(trackDurationSec)
      ) {
        const limit = formatDuration(trackDurationSec);
        toasts.showMessage(t('tracks.recorder.limit', { limit }));
      }
    },
    pauseRecording: () => toasts.reportFailure(recorder.pauseRecording()),
    stopRecording: async () => {
      const { recording } = recorder.store.getState();
      if (recording === null) return;

      const result = await recorder.stopRecording();
      result.match(
        () =>
          toasts.showMessage(t('tracks.recorder.saved'), {
            label: t('tracks.recorder.openSaved'),
            onPress: () => openTrackScreen(recording.track.id),
          }),
        toasts.showError
      );
    },
  };
}

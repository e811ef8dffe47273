import type { Ticker } from '@/core/clock/ticker';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';

import { SEGMENT_GAP_MS } from './append-fix';
import { formatDuration } from './format-duration';
import type { Recorder } from './recorder';
import type { RecordingNotifier } from './recording-notifier';
import type { RecorderState } from './recording-store';

interface ConnectionDependencies {
  readonly location: LocationFeature;
  readonly recordingNotifier: RecordingNotifier;
  readonly ticker: Ticker;
  readonly toasts: Toasts;
}

/**
 * Feeds `recorder` with fixes and with the time while it runs. Both apply the
 * limit: timers stop in Android's background, and fixes stop indoors.
 */
export function connectRecorder(
  recorder: Recorder,
  { location, recordingNotifier, ticker, toasts }: ConnectionDependencies
): void {
  let unsubscribeTicker: (() => void) | null = null;

  async function reportOutcome(pendingResult: AppResult): Promise<void> {
    const result = await pendingResult;
    if (result.isOk()) return;
    toasts.showError(result.error);
    if (!result.error.isUpgradeRequired) return;

    const notification = await catchAsError('error.unexpected', () =>
      recordingNotifier.showStoppedNotification(t(result.error.textKey))
    );
    if (notification.isErr()) toasts.showError(notification.error);
  }

  function synchronizeSubscriptions({
    recording,
    closedInterval,
  }: RecorderState): void {
    // Stopping the location task would discard the fixes that it has queued.
    const isRunning =
      recording?.track.state === 'recording' || closedInterval !== null;
    if (isRunning && unsubscribeTicker === null) {
      unsubscribeTicker = ticker.subscribe(() =>
        reportOutcome(recorder.handleTick())
      );
      toasts.reportFailure(location.holdBackgroundUpdates('recording'));
    } else if (!isRunning && unsubscribeTicker !== null) {
      unsubscribeTicker();
      unsubscribeTicker = null;
      toasts.reportFailure(location.releaseBackgroundUpdates('recording'));
    }
  }

  function reportGap(state: RecorderState, previous: RecorderState): void {
    const from = previous.recording?.lastPosition;
    const to = state.recording?.lastPosition;
    if (!from || !to || to.timeMs - from.timeMs < SEGMENT_GAP_MS) return;

    const duration = formatDuration((to.timeMs - from.timeMs) / 1000);
    toasts.showMessage(t('tracks.recorder.gapEnded', { duration }));
  }

  synchronizeSubscriptions(recorder.store.getState());
  recorder.store.subscribe(synchronizeSubscriptions);
  recorder.store.subscribe(reportGap);
  // Fixes enter the recorder's queue at once, so a stop cannot overtake them.
  location.fixStream.subscribeUnqueued((fix) =>
    reportOutcome(recorder.recordFix(fix))
  );
}

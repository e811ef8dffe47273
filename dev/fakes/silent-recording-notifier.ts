import type { RecordingNotifier } from '@/features/tracks/domain/recording-notifier';

export const silentRecordingNotifier: RecordingNotifier = {
  showStoppedNotification: () => Promise.resolve(),
};

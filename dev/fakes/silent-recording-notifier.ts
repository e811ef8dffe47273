import type { RecordingNotifier } from '@/features/tracks/domain/recording-notifier';

export const silentRecordingNotifier: RecordingNotifier = {
  requestPermission: () => Promise.resolve(),
  showStoppedNotification: () => Promise.resolve(),
};

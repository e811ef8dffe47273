export const RECORDING_NOTIFICATION_ID = 'recording-stopped';

/** Tells a user whose screen is off that recording has stopped. */
export interface RecordingNotifier {
  /** Does nothing while the app is visible, or without the permission. */
  showStoppedNotification(body: string): Promise<void>;
}

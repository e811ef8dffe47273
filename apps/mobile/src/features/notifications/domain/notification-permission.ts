/** `blocked` means that the system no longer shows its permission dialog. */
export type NotificationStatus = 'granted' | 'denied' | 'blocked';

/** The system's permission for local notifications. */
export interface NotificationPermission {
  getStatus(): Promise<NotificationStatus>;
  /** Resolves when the user has answered the system's dialog. */
  showSystemDialog(): Promise<void>;
  openSettings(): Promise<void>;
}

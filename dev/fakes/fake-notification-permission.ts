import type {
  NotificationPermission,
  NotificationStatus,
} from '@/features/notifications/domain/notification-permission';

export class FakeNotificationPermission implements NotificationPermission {
  /** The status after the system's dialog. */
  dialogAnswer: NotificationStatus = 'granted';

  constructor(public status: NotificationStatus = 'granted') {}

  async getStatus(): Promise<NotificationStatus> {
    return this.status;
  }

  async showSystemDialog(): Promise<void> {
    if (this.status === 'denied') this.status = this.dialogAnswer;
  }

  async openSettings(): Promise<void> {
    this.status = 'granted';
  }
}

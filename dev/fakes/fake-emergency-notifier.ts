import type {
  EmergencyNotification,
  EmergencyNotifier,
  EmergencyResponse,
} from '@/features/group/domain/emergency-notifier';

/** Lists the notifications that a phone would show. */
export class FakeEmergencyNotifier implements EmergencyNotifier {
  notifications: EmergencyNotification[] = [];
  private readonly listeners = new Set<(response: EmergencyResponse) => void>();

  async showNotification(notification: EmergencyNotification): Promise<void> {
    this.notifications.push(notification);
  }

  async dismissNotification(emergencyId: string): Promise<void> {
    this.notifications = this.notifications.filter(
      (notification) => notification.emergencyId !== emergencyId
    );
  }

  subscribeToResponses(
    listener: (response: EmergencyResponse) => void
  ): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitResponse(response: EmergencyResponse): void {
    for (const listener of this.listeners) listener(response);
  }
}

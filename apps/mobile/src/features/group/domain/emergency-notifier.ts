export interface EmergencyNotification {
  readonly emergencyId: string;
  readonly title: string;
  readonly body: string;
  readonly hasPosition: boolean;
}

export interface EmergencyResponse {
  readonly emergencyId: string;
  readonly action: 'open' | 'go-to';
}

/** Local notifications. No push service is involved. */
export interface EmergencyNotifier {
  /** Vibrates even without the permission. */
  showNotification(notification: EmergencyNotification): Promise<void>;
  dismissNotification(emergencyId: string): Promise<void>;
  /** Also delivers the response that launched the app. */
  subscribeToResponses(
    listener: (response: EmergencyResponse) => void
  ): () => void;
}

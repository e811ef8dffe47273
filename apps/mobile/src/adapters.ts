import type { HttpTransport, OpenSocket } from '@northing/client';

import type { Clock } from '@/core/clock/clock';
import type { CrashReporter } from '@/core/crash-reports/crash-reporter';
import type { SqlConnection } from '@/core/database/database';
import type { QrCamera } from '@/core/qr-scanner/qr-camera';
import type { KeyValueStorage } from '@/core/storage/stored-value';
import type { TokenStorage } from '@/features/account/domain/session';
import type { EmergencyNotifier } from '@/features/group/domain/emergency-notifier';
import type { SubscribeToNetwork } from '@/features/group/domain/network-recovery';
import type { ReadBatteryPercent } from '@/features/group/domain/position-sender';
import type { LicenceStore } from '@/features/licence/domain/licence-store';
import type { LocationProvider } from '@/features/location/domain/location-provider';
import type { MapEngine } from '@/features/map/map-engine';
import type { NotificationPermission } from '@/features/notifications/domain/notification-permission';
import type { MapArchiveStorage } from '@/features/offline-maps/domain/map-archive-storage';
import type { BleTransport } from '@/features/range-finder/domain/ble-transport';
import type { PowerMonitor } from '@/features/readiness/domain/power-monitor';
import type { GuidanceHaptics } from '@/features/routes/domain/guidance-haptics';
import type { ImportReader } from '@/features/sharing/domain/import-reader';
import type { MessageComposer } from '@/features/sharing/domain/message-composer';
import type { RecordingNotifier } from '@/features/tracks/domain/recording-notifier';

/** Everything that touches the device. An entry point supplies all of it. */
export interface Adapters {
  readonly bleTransport: BleTransport;
  readonly clock: Clock;
  readonly crashReporter: CrashReporter;
  readonly defaultServerUrl: string | null;
  readonly emergencyNotifier: EmergencyNotifier;
  readonly fetch: HttpTransport['fetch'];
  readonly guidanceHaptics: GuidanceHaptics;
  readonly importReader: ImportReader;
  readonly keyValueStorage: KeyValueStorage;
  readonly licenceStore: LicenceStore;
  readonly locationProvider: LocationProvider;
  readonly mapArchiveStorage: MapArchiveStorage;
  readonly mapEngine: MapEngine;
  readonly messageComposer: MessageComposer;
  readonly notificationPermission: NotificationPermission;
  readonly openSocket: OpenSocket;
  readonly powerMonitor: PowerMonitor;
  readonly qrCamera: QrCamera;
  readonly readBatteryPercent: ReadBatteryPercent;
  readonly recordingNotifier: RecordingNotifier;
  readonly sqlConnection: SqlConnection;
  readonly subscribeToNetwork: SubscribeToNetwork;
  readonly tokenStorage: TokenStorage;
}

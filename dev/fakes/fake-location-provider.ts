import type { Fix } from '@/features/location/domain/fix';
import type {
  BackgroundListener,
  CompassReading,
  LocationAccess,
  LocationProvider,
  Subscription,
} from '@/features/location/domain/location-provider';

/** Delivers the fixes and compass readings that its owner emits. */
export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = 'granted';
  isInBackground = false;
  hasBackgroundUpdates = false;
  private backgroundListener: BackgroundListener | null = null;
  private readonly fixListeners = new Set<(fix: Fix) => void>();
  private readonly compassListeners = new Set<
    (reading: CompassReading) => void
  >();

  constructor(private readonly onPermissionGranted?: () => void) {}

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestPermission(): Promise<void> {
    if (this.access !== 'undetermined') return;
    this.access = 'granted';
    this.onPermissionGranted?.();
  }

  async watchFixes(onFix: (fix: Fix) => void): Promise<Subscription> {
    this.fixListeners.add(onFix);
    return { remove: () => this.fixListeners.delete(onFix) };
  }

  async watchCompass(
    onReading: (reading: CompassReading) => void
  ): Promise<Subscription> {
    this.compassListeners.add(onReading);
    return { remove: () => this.compassListeners.delete(onReading) };
  }

  setBackgroundListener(listener: BackgroundListener): void {
    this.backgroundListener = listener;
  }

  async startBackgroundUpdates(): Promise<void> {
    this.hasBackgroundUpdates = true;
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.hasBackgroundUpdates = false;
  }

  isAppInBackground(): boolean {
    return this.isInBackground;
  }

  /** Delivers `fix` to the watchers and to the task, as a phone does. */
  emitFix(fix: Fix): void {
    this.emitForegroundFix(fix);
    void this.emitBackgroundFixes([fix]);
  }

  emitForegroundFix(fix: Fix): void {
    for (const listener of this.fixListeners) listener(fix);
  }

  async emitBackgroundFixes(fixes: readonly Fix[]): Promise<void> {
    if (this.hasBackgroundUpdates) await this.backgroundListener?.(fixes);
  }

  emitCompassReading(reading: CompassReading): void {
    for (const listener of this.compassListeners) listener(reading);
  }
}

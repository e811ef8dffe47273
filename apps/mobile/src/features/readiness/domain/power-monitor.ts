export interface PowerStatus {
  /** `null` on iOS, which has no such setting. */
  readonly isBatteryOptimized: boolean | null;
  /** `true` in a mode that can turn the GPS off with the screen. */
  readonly isPowerSaving: boolean;
}

/** The system's power restrictions on background work. */
export interface PowerMonitor {
  readStatus(): Promise<PowerStatus>;
  openOptimizationSettings(): Promise<void>;
  openPowerSavingSettings(): Promise<void>;
}

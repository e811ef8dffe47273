import type {
  PowerMonitor,
  PowerStatus,
} from '@/features/readiness/domain/power-monitor';

/** Opening a settings screen lifts its restriction, as a user would. */
export class FakePowerMonitor implements PowerMonitor {
  constructor(
    public status: PowerStatus = {
      isBatteryOptimized: false,
      isPowerSaving: false,
    }
  ) {}

  async readStatus(): Promise<PowerStatus> {
    return this.status;
  }

  async openOptimizationSettings(): Promise<void> {
    this.status = { ...this.status, isBatteryOptimized: false };
  }

  async openPowerSavingSettings(): Promise<void> {
    this.status = { ...this.status, isPowerSaving: false };
  }
}

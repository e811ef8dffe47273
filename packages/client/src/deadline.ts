interface ScheduledCall {
  readonly startTimeMs: number;
  readonly delayMs: number;
  readonly callback: () => void;
  readonly timer: ReturnType<typeof setTimeout>;
}

/**
 * A timeout that can also be polled, because JavaScript timers do not run in
 * Android's background.
 */
export class Deadline {
  private call: ScheduledCall | null = null;

  /** Replaces the scheduled callback, if there is one. */
  schedule(delayMs: number, callback: () => void): void {
    this.cancel();
    const timer = setTimeout(() => this.runCallback(), delayMs);
    this.call = { startTimeMs: Date.now(), delayMs, callback, timer };
  }

  cancel(): void {
    clearTimeout(this.call?.timer);
    this.call = null;
  }

  runIfDue(): void {
    if (this.call === null) return;

    // The difference is negative after the clock is set back.
    const elapsedMs = Math.abs(Date.now() - this.call.startTimeMs);
    if (elapsedMs >= this.call.delayMs) this.runCallback();
  }

  private runCallback(): void {
    const callback = this.call?.callback;
    this.cancel();
    callback?.();
  }
}

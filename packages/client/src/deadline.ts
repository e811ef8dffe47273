interface ScheduledCall {
  readonly startTimeMs: number;
  readonly delayMs: number;
  readonly callback: () => void;
}

/**
 * A timeout that can also be polled, because JavaScript timers do not run in
 * Android's background.
 */
export class Deadline {
  private call: ScheduledCall | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  /** Replaces the scheduled callback, if there is one. */
  schedule(delayMs: number, callback: () => void): void {
    // Every message postpones a deadline, which must not cost a new timer.
    const isPostponement = this.call?.delayMs === delayMs;
    this.call = { startTimeMs: Date.now(), delayMs, callback };
    if (!isPostponement) this.startTimer(this.call, delayMs);
  }

  cancel(): void {
    if (this.call === null) return;
    clearTimeout(this.timer);
    this.call = null;
  }

  runIfDue(): void {
    if (this.call && calculateRemainingMs(this.call) === 0) this.runCallback();
  }

  private startTimer(timedCall: ScheduledCall, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const { call } = this;
      if (call && call !== timedCall && calculateRemainingMs(call) > 0) {
        this.startTimer(call, calculateRemainingMs(call));
      } else {
        this.runCallback();
      }
    }, delayMs);
  }

  private runCallback(): void {
    const callback = this.call?.callback;
    this.cancel();
    callback?.();
  }
}

function calculateRemainingMs({ startTimeMs, delayMs }: ScheduledCall): number {
  // The difference is negative after the clock is set back.
  return Math.max(0, delayMs - Math.abs(Date.now() - startTimeMs));
}

const WINDOW_MS = 10_000;
const MAX_EVENTS_PER_WINDOW = 200;
const MAX_UNANSWERED_PUBLISH_LENGTH = 8 * 1024 * 1024;

// Refusing a frame still takes CPU time, so beyond these the socket is closed.
const FLOOD_EVENTS_PER_WINDOW = 10 * MAX_EVENTS_PER_WINDOW;
const FLOOD_LENGTH_PER_WINDOW = 16 * 1024 * 1024;

export const RATE_LIMIT_MESSAGE = `limit of ${MAX_EVENTS_PER_WINDOW} events in ${WINDOW_MS / 1000} s exceeded`;

/**
 * The limits of one socket. Its publishes run one at a time, so they need only
 * a bound on the memory that they hold; all other events have a rate limit.
 */
export class SocketLimits {
  private windowStartMs = -Infinity;
  private eventCount = 0;
  private totalFrameLength = 0;
  private unansweredPublishLength = 0;

  get isFlooding(): boolean {
    return (
      this.eventCount > FLOOD_EVENTS_PER_WINDOW ||
      this.totalFrameLength > FLOOD_LENGTH_PER_WINDOW
    );
  }

  /** Counts an event, and returns how many events the window has in excess. */
  countEvent(frameLength: number, nowMs: number): number {
    if (nowMs - this.windowStartMs >= WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.eventCount = 0;
      this.totalFrameLength = 0;
    }
    this.eventCount++;
    this.totalFrameLength += frameLength;
    return Math.max(0, this.eventCount - MAX_EVENTS_PER_WINDOW);
  }

  /** Returns `false`, and reserves nothing, if the publish does not fit. */
  reservePublish(frameLength: number): boolean {
    const length = this.unansweredPublishLength + frameLength;
    if (length > MAX_UNANSWERED_PUBLISH_LENGTH) return false;

    this.unansweredPublishLength = length;
    return true;
  }

  releasePublish(frameLength: number): void {
    this.unansweredPublishLength -= frameLength;
  }
}

/** An imported point may lack `t` and `acc`. */
export interface TrackPoint {
  readonly lat: number;
  readonly lon: number;
  readonly alt: number | null;
  readonly t: string | null;
  readonly acc: number | null;
  /** No line or distance joins the points of two segments. */
  readonly segmentIndex: number;
}

export interface Track {
  readonly id: string;
  readonly name: string;
  readonly state: 'recording' | 'paused' | 'finished';
  readonly startedAt: string;
  /** Recording time, without pauses. */
  readonly durationSec: number;
  readonly distanceM: number;
  readonly points: readonly TrackPoint[];
}

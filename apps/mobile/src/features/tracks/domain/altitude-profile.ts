import { calculateDistanceM } from '@northing/geo';
import type { TrackPoint } from '@northing/protocol';

/** GPS altitude drifts by several metres, which is not a climb. */
const CLIMB_THRESHOLD_M = 10;

/** About one sample for two dp of a phone's chart. */
const SAMPLE_COUNT = 150;

export interface AltitudeSample {
  /** Along the track, without the gaps between its segments. */
  readonly distanceM: number;
  readonly altitudeM: number;
  readonly segmentIndex: number;
}

interface Climb {
  readonly ascentM: number;
  readonly descentM: number;
}

export interface AltitudeProfile extends Climb {
  readonly samples: readonly AltitudeSample[];
  readonly distanceM: number;
  readonly minAltitudeM: number;
  readonly maxAltitudeM: number;
}

/** Returns `null` unless `points` have altitudes at two different positions. */
export function buildAltitudeProfile(
  points: readonly TrackPoint[]
): AltitudeProfile | null {
  const samples = listSamples(points);
  const distanceM = samples.at(-1)?.distanceM ?? 0;
  if (samples.length < 2 || distanceM === 0) return null;

  const lowest = samples.reduce((a, b) => (b.altitudeM < a.altitudeM ? b : a));
  const highest = samples.reduce((a, b) => (b.altitudeM > a.altitudeM ? b : a));
  return {
    samples: [...downsample(samples, distanceM), lowest, highest].sort(
      (a, b) => a.distanceM - b.distanceM
    ),
    distanceM,
    minAltitudeM: lowest.altitudeM,
    maxAltitudeM: highest.altitudeM,
    ...calculateClimb(samples),
  };
}

function listSamples(points: readonly TrackPoint[]): AltitudeSample[] {
  const samples: AltitudeSample[] = [];
  let distanceM = 0;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    const { alt, segmentIndex } = point;
    if (previous?.segmentIndex === segmentIndex) {
      distanceM += calculateDistanceM(previous, point);
    }
    if (alt !== null) samples.push({ distanceM, altitudeM: alt, segmentIndex });
    previous = point;
  }
  return samples;
}

/** Keeps the first sample of each of `SAMPLE_COUNT` equal distance intervals. */
function downsample(
  samples: readonly AltitudeSample[],
  totalDistanceM: number
): AltitudeSample[] {
  const samplesByInterval = new Map<number, AltitudeSample>();
  for (const sample of samples) {
    const index = Math.floor(
      (sample.distanceM / totalDistanceM) * SAMPLE_COUNT
    );
    if (!samplesByInterval.has(index)) samplesByInterval.set(index, sample);
  }
  return [...samplesByInterval.values()];
}

function calculateClimb(samples: readonly AltitudeSample[]): Climb {
  let ascentM = 0;
  let descentM = 0;
  let reference: AltitudeSample | undefined;
  for (const sample of samples) {
    if (reference?.segmentIndex !== sample.segmentIndex) reference = sample;
    const changeM = sample.altitudeM - reference.altitudeM;
    if (Math.abs(changeM) < CLIMB_THRESHOLD_M) continue;

    if (changeM > 0) ascentM += changeM;
    else descentM -= changeM;
    reference = sample;
  }
  return { ascentM, descentM };
}

import {
  LABEL_WIDTH_DP,
  type LabelArea,
  type MgrsGridLabel,
} from './grid-labels';

const DISTANCE_GROWTH_FACTOR = 1.25;

interface ProjectedLabel {
  readonly label: MgrsGridLabel;
  readonly x: number;
  readonly y: number;
}

/** Selects at most `maxCount` of `labels`, spread evenly over `area`. */
export function selectLabels(
  labels: readonly MgrsGridLabel[],
  { area, maxCount }: { area: LabelArea; maxCount: number }
): MgrsGridLabel[] {
  const candidates = labels
    .map((label) => {
      const [x, y] = area.project(label.position);
      return { label, x, y, centerDistanceDp: Math.hypot(x, y) };
    })
    .filter(
      ({ x, y }) =>
        Math.abs(x) <= area.width / 2 && Math.abs(y) <= area.height / 2
    )
    .sort((a, b) => a.centerDistanceDp - b.centerDistanceDp);

  // One label too many proves that `distanceDp` is too small.
  const countLimit = Math.max(1, maxCount) + 1;
  let distanceDp = LABEL_WIDTH_DP;
  let selected = filterByDistance(candidates, { distanceDp, countLimit });
  while (selected.length === countLimit) {
    distanceDp *= DISTANCE_GROWTH_FACTOR;
    selected = filterByDistance(candidates, { distanceDp, countLimit });
  }
  return selected.slice(0, maxCount).map(({ label }) => label);
}

/** Keeps each label that is at least `distanceDp` from those kept before it. */
function filterByDistance(
  candidates: readonly ProjectedLabel[],
  { distanceDp, countLimit }: { distanceDp: number; countLimit: number }
): ProjectedLabel[] {
  const selected: ProjectedLabel[] = [];
  for (const candidate of candidates) {
    const hasCollision = selected.some(
      ({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) < distanceDp
    );
    if (!hasCollision) selected.push(candidate);
    if (selected.length === countLimit) break;
  }
  return selected;
}

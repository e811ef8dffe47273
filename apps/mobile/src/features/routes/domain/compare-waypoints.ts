import { isSamePosition, type LatLon } from '@northing/geo';

type Positions = readonly LatLon[];

interface Progress {
  readonly passed: Positions;
  readonly remaining: Positions;
}

export function hasSamePositions(first: Positions, second: Positions): boolean {
  return (
    first.length === second.length &&
    first.every((position, index) => isSamePosition(position, second[index]))
  );
}

/** Compares the order of the positions that are in both lists. */
export function hasOppositeOrder(first: Positions, second: Positions): boolean {
  const firstOrder = first.filter((item) => includesPosition(second, item));
  const secondOrder = second.filter((item) => includesPosition(first, item));
  return (
    !hasSamePositions(firstOrder, secondOrder) &&
    hasSamePositions(firstOrder, secondOrder.reverse())
  );
}

/**
 * Returns how many of the edited `waypoints` lie behind the user. `passed` and
 * `remaining` precede the edit, and all three are in the order of travel.
 * Waypoints have no ids, so they are matched by position.
 */
export function countPassedWaypoints(
  waypoints: Positions,
  { passed, remaining }: Progress
): number {
  const next = remaining.find((item) => includesPosition(waypoints, item));
  // A route can visit a position twice, so each passed waypoint matches once.
  const unmatched = [...passed];
  let passedCount = 0;
  for (const [index, waypoint] of waypoints.entries()) {
    if (hasSamePositions(waypoints.slice(index), remaining)) break;

    const matchIndex = findPositionIndex(unmatched, waypoint);
    if (matchIndex >= 0) {
      unmatched.splice(matchIndex, 1);
      passedCount = index + 1;
    } else if (isSamePosition(waypoint, next)) break;
  }

  const isLegStartMatched = unmatched.at(-1) !== passed.at(-1);
  if (isLegStartMatched) return passedCount;

  // A passed waypoint that was moved is still passed.
  const surplusCount = countSurplusWaypoints(
    waypoints.slice(passedCount),
    remaining
  );
  return passedCount + Math.min(surplusCount, unmatched.length);
}

/** Counts the leading `waypoints` that replace none of `remaining`. */
function countSurplusWaypoints(
  waypoints: Positions,
  remaining: Positions
): number {
  for (const [oldIndex, position] of remaining.entries()) {
    const index = findPositionIndex(waypoints, position);
    if (index >= 0) return Math.max(0, index - oldIndex);
  }
  return Math.max(0, waypoints.length - remaining.length);
}

function includesPosition(positions: Positions, position: LatLon): boolean {
  return findPositionIndex(positions, position) >= 0;
}

function findPositionIndex(positions: Positions, position: LatLon): number {
  return positions.findIndex((item) => isSamePosition(item, position));
}

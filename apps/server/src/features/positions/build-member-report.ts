import type { OwnPosition, PositionReport } from '@northing/protocol';

export function buildMemberReport(
  { userId, name }: { userId: string; name: string },
  position: OwnPosition
): PositionReport {
  return {
    ...position,
    entityId: userId,
    entityType: 'member',
    name,
    // PostgreSQL rejects some UTC offsets that ISO 8601 permits.
    at: new Date(position.at).toISOString(),
  };
}

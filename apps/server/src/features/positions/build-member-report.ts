import type { OwnPosition, PositionReport } from '@northing/protocol';

export function buildMemberReport(
  { userId, name }: { userId: string; name: string },
  position: OwnPosition
): PositionReport {
  // With a spread, V8 would allocate a hidden class for each report.
  return {
    entityId: userId,
    entityType: 'member',
    name,
    lat: position.lat,
    lon: position.lon,
    speed: position.speed,
    heading: position.heading,
    // PostgreSQL rejects some UTC offsets that ISO 8601 permits.
    at: new Date(position.at).toISOString(),
    accuracyM: position.accuracyM,
    batteryPercent: position.batteryPercent,
  };
}

/** Formats `durationSec` as a stopwatch does: `08:42` or `1:08:42`. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = formatTwoDigits((durationSec / 60) % 60);
  const seconds = formatTwoDigits(durationSec % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

function formatTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

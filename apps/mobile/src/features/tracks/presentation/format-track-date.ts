import { format } from 'date-fns/format';

import type { TrackSummary } from '../domain/track';

/** Returns, for example, `8 Jan 2027`, with no-break spaces. */
export function formatTrackDate({ startedAt }: TrackSummary): string {
  return format(startedAt, 'd\u00A0MMM\u00A0yyyy');
}

import type { ExchangeContent } from '@northing/formats';

import { formatCount } from '@/core/i18n/translate';

/** Returns text such as `3 objects, 1 track`. */
export function summarizeContent({
  objects,
  routes,
  tracks,
}: ExchangeContent): string {
  return [
    objects.length > 0 && formatCount('sharing.objectCount', objects.length),
    routes.length > 0 && formatCount('sharing.routeCount', routes.length),
    tracks.length > 0 && formatCount('sharing.trackCount', tracks.length),
  ]
    .filter(Boolean)
    .join(', ');
}

import { type CoreServices, createCore } from '@/core/create-core';
import {
  type AccountFeature,
  createAccountFeature,
} from '@/features/account/create-account-feature';
import {
  createGroupFeature,
  type GroupFeature,
} from '@/features/group/create-group-feature';
import {
  createLicenceFeature,
  type LicenceFeature,
} from '@/features/licence/create-licence-feature';
import {
  createLocationFeature,
  type LocationFeature,
} from '@/features/location/create-location-feature';
import {
  createMapFeature,
  type MapFeature,
} from '@/features/map/create-map-feature';
import {
  createNotificationsFeature,
  type NotificationsFeature,
} from '@/features/notifications/create-notifications-feature';
import {
  createObjectsFeature,
  type ObjectsFeature,
} from '@/features/objects/create-objects-feature';
import {
  createOfflineMapsFeature,
  type OfflineMapsFeature,
} from '@/features/offline-maps/create-offline-maps-feature';
import {
  createRangeFinderFeature,
  type RangeFinderFeature,
} from '@/features/range-finder/create-range-finder-feature';
import {
  createReadinessFeature,
  type ReadinessFeature,
} from '@/features/readiness/create-readiness-feature';
import {
  createRoutesFeature,
  type RoutesFeature,
} from '@/features/routes/create-routes-feature';
import {
  createSettingsFeature,
  type SettingsFeature,
} from '@/features/settings/create-settings-feature';
import {
  createSharingFeature,
  type SharingFeature,
} from '@/features/sharing/create-sharing-feature';
import {
  createTracksFeature,
  type TracksFeature,
} from '@/features/tracks/create-tracks-feature';

import type { Adapters } from './adapters';

export interface Services {
  readonly core: CoreServices;
  readonly settings: SettingsFeature;
  readonly licence: LicenceFeature;
  readonly location: LocationFeature;
  readonly notifications: NotificationsFeature;
  readonly account: AccountFeature;
  readonly offlineMaps: OfflineMapsFeature;
  readonly routes: RoutesFeature;
  readonly tracks: TracksFeature;
  readonly objects: ObjectsFeature;
  readonly sharing: SharingFeature;
  readonly rangeFinder: RangeFinderFeature;
  readonly group: GroupFeature;
  readonly readiness: ReadinessFeature;
  readonly map: MapFeature;
}

/**
 * The composition root. Creates the features in import order, with their stored
 * state loaded. It needs no React tree.
 */
export async function createServices(adapters: Adapters): Promise<Services> {
  const core = await createCore(adapters);
  const base = { ...adapters, ...core };

  const settings = await createSettingsFeature(base);
  const licence = await createLicenceFeature(base);
  const location = createLocationFeature(base);
  const notifications = await createNotificationsFeature(base);
  const account = await createAccountFeature({ ...base, licence });
  const offlineMaps = await createOfflineMapsFeature({ ...base, account });
  const routes = await createRoutesFeature({ ...base, licence, location });
  const tracks = await createTracksFeature({ ...base, licence, location });
  const objects = await createObjectsFeature({ ...base, licence, routes });
  const sharing = await createSharingFeature({
    ...base,
    objects,
    routes,
    tracks,
  });
  const rangeFinder = await createRangeFinderFeature({
    ...base,
    settings,
    location,
    objects,
  });
  const group = await createGroupFeature({
    ...base,
    settings,
    location,
    account,
    routes,
    tracks,
    objects,
  });
  const readiness = createReadinessFeature(base);
  const map = await createMapFeature({ ...base, location, routes });

  return {
    core,
    settings,
    licence,
    location,
    notifications,
    account,
    offlineMaps,
    tracks,
    routes,
    objects,
    sharing,
    rangeFinder,
    group,
    readiness,
    map,
  };
}

import { sharedTexts } from '@northing/text';

import { account } from './account';
import { common } from './common';
import { emergency } from './emergency';
import { group } from './group';
import { licence } from './licence';
import { location } from './location';
import { map } from './map';
import { menu } from './menu';
import { objects } from './objects';
import { offlineMaps } from './offline-maps';
import { permissions } from './permissions';
import { qrScanner } from './qr-scanner';
import { rangeFinder } from './range-finder';
import { readiness } from './readiness';
import { routes } from './routes';
import { settings } from './settings';
import { sharing } from './sharing';
import { trackers } from './trackers';
import { tracks } from './tracks';

/** Every text that a user sees. */
export const en = {
  ...sharedTexts,
  ...account,
  ...common,
  ...emergency,
  ...group,
  ...licence,
  ...location,
  ...map,
  ...menu,
  ...objects,
  ...offlineMaps,
  ...permissions,
  ...qrScanner,
  ...rangeFinder,
  ...readiness,
  ...routes,
  ...settings,
  ...sharing,
  ...trackers,
  ...tracks,
};

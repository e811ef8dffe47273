import { OBJECT_COLORS } from '@northing/design';
import type { NorthReference } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { buildNumberedName } from '@northing/text';
import { err, ok } from 'neverthrow';

import type { Clock } from '@/core/clock/clock';
import type { AppResult } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';
import type { SettingsFeature } from '@/features/settings/create-settings-feature';

import { locateTarget } from './locate-target';
import type { RangeFinderStore } from './range-finder-state';
import type { Measurement, RawReading } from './reading';

export interface ReadingOperations {
  /** Adds the current time and fix to `measurement`. */
  readonly buildReading: (
    measurement: Measurement,
    northReference: NorthReference
  ) => RawReading;
  readonly receiveMeasurement: (measurement: Measurement) => void;
  /** Sets the azimuth of the current reading to the phone's true heading. */
  readonly applyPhoneHeading: (headingDeg: number) => void;
  /** Resolves with `null` if the location prompt opens instead. */
  readonly markTarget: (
    reading: RawReading | null
  ) => AppResult<MapObject | null>;
}

export interface ReadingDependencies {
  readonly clock: Clock;
  readonly location: Pick<LocationFeature, 'store' | 'ensureAccess'>;
  readonly objects: Pick<ObjectsFeature, 'store' | 'addPoint'>;
  readonly settings: Pick<SettingsFeature, 'store'>;
}

export function createReadingOperations(
  store: RangeFinderStore,
  { clock, location, objects, settings }: ReadingDependencies
): ReadingOperations {
  function buildReading(
    measurement: Measurement,
    northReference: NorthReference
  ): RawReading {
    return {
      ...measurement,
      northReference,
      at: new Date(clock.now()).toISOString(),
      observerFix: location.store.getState().fix,
    };
  }

  function receiveMeasurement(measurement: Measurement): void {
    store.setState(({ pairedDevice }) => ({
      reading: buildReading(
        measurement,
        pairedDevice?.northReference ?? 'magnetic'
      ),
      hasMeasurementError: false,
    }));
  }

  function applyPhoneHeading(headingDeg: number): void {
    store.setState(({ reading }) => ({
      reading: reading && {
        ...reading,
        azimuthDeg: headingDeg,
        northReference: 'true',
        isAzimuthFromPhone: true,
      },
    }));
  }

  async function markTarget(
    reading: RawReading | null
  ): AppResult<MapObject | null> {
    if (!(await location.ensureAccess('marking'))) return ok(null);
    if (reading === null)
      return err({ textKey: 'rangeFinder.error.noReading' });

    const { fix } = location.store.getState();
    const { units } = settings.store.getState();
    const target = locateTarget(reading, { fix, timeMs: clock.now(), units });
    if (target.isErr()) return err(target.error);

    const existingObjects = objects.store.getState().objectsById.values();
    const point = await objects.addPoint(target.value, {
      name: buildNumberedName(t('rangeFinder.target'), existingObjects),
      symbol: 'target',
      colour: OBJECT_COLORS.red,
      source: 'lrf',
    });
    if (point.isOk()) {
      store.setState({
        lastMarkedTarget: { reading, objectId: point.value.id },
      });
    }
    return point;
  }

  return { buildReading, receiveMeasurement, applyPhoneHeading, markTarget };
}

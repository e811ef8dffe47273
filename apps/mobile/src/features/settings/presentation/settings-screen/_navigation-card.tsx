import {
  COORDINATE_FORMATS,
  formatCoordinate,
  NORTH_REFERENCES,
  UNIT_SYSTEMS,
} from '@northing/geo';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';

import { ChoiceSetting } from './_choice-setting';

const EXAMPLE_POSITION = { lat: 59.91273, lon: 10.74609 };

export function NavigationCard(): ReactNode {
  return (
    <Card>
      <ChoiceSetting
        name="coordFormat"
        label={t('settings.coordFormat')}
        values={COORDINATE_FORMATS}
        getLabel={(format) => t(`settings.coordFormat.${format}`)}
        getHint={(format) =>
          t('settings.example', {
            text: preventAngleWrapping(
              formatCoordinate(EXAMPLE_POSITION, format)
            ),
          })
        }
      />
      <Divider />
      <ChoiceSetting
        name="units"
        label={t('settings.units')}
        values={UNIT_SYSTEMS}
        getLabel={(units) => t(`settings.units.${units}`)}
        getHint={(units) => t(`settings.units.${units}.hint`)}
      />
      <Divider />
      <ChoiceSetting
        name="northReference"
        label={t('settings.north')}
        values={NORTH_REFERENCES}
        getLabel={(reference) => t(`settings.north.${reference}`)}
        getHint={(reference) => t(`settings.north.${reference}.hint`)}
      />
    </Card>
  );
}

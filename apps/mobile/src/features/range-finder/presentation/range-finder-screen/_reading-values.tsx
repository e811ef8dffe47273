import { spacing } from '@northing/design';
import {
  formatShortLength,
  selectLengthUnit,
  type UnitSystem,
} from '@northing/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { RawReading } from '../../domain/reading';

/** Shorter distances are shown with one decimal. */
const WHOLE_NUMBER_DISTANCE_M = 100;

/** Shows the values as the instrument does, so that the user can compare them. */
export function ReadingValues({
  reading,
}: {
  readonly reading: RawReading | null;
}): ReactNode {
  const units = useSetting('units');
  const northLetter = reading?.northReference === 'true' ? 'T' : 'M';

  return (
    <>
      <ValueRow
        label={t('rangeFinder.distance')}
        value={reading?.distanceM ?? null}
        formatValue={(distanceM) => formatRange(distanceM, units)}
      />
      <ValueRow
        label={t('rangeFinder.azimuth')}
        value={reading?.azimuthDeg ?? null}
        formatValue={(angleDeg) =>
          `${angleDeg.toFixed(1).padStart(5, '0')}° ${northLetter}`
        }
      />
      <ValueRow
        label={t('rangeFinder.inclination')}
        value={reading?.inclinationDeg ?? null}
        formatValue={(angleDeg) =>
          `${angleDeg > 0 ? '+' : ''}${angleDeg.toFixed(1)}°`
        }
      />
    </>
  );
}

function formatRange(distanceM: number, units: UnitSystem): string {
  if (distanceM >= WHOLE_NUMBER_DISTANCE_M)
    return formatShortLength(distanceM, units);

  const { lengthM, symbol } = selectLengthUnit(distanceM, units);
  return `${(distanceM / lengthM).toFixed(1)} ${symbol}`;
}

interface ValueRowProps {
  readonly label: string;
  readonly value: number | null;
  readonly formatValue: (value: number) => string;
}

function ValueRow({ label, value, formatValue }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Text
        variant="title"
        color={value === null ? 'secondaryText' : 'text'}
        isTabular
      >
        {value === null ? t('rangeFinder.noValue') : formatValue(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

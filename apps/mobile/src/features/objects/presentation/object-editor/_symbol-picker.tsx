import {
  AFFILIATIONS,
  findUnitSvg,
  GLYPHS,
  listUnits,
  sizes,
  spacing,
} from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { useFontScale } from '@/core/theme/font-scale';

import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { SymbolOption } from './_symbol-option';

const CATEGORIES = ['glyphs', 'units'] as const;

const ENTRIES = {
  // `emergency` alerts the whole group, so only the emergency button sets it.
  glyphs: GLYPHS.filter(({ symbol }) => symbol !== 'emergency'),
  units: AFFILIATIONS.flatMap(listUnits),
};

/** In dp, at font scale 1. Each fits the longest word of its captions. */
const MIN_CELL_WIDTHS = { glyphs: 72, units: 96 };

interface SymbolPickerProps {
  readonly draft: ObjectDraft;
  readonly onDone: () => void;
}

export function SymbolPicker({ draft, onDone }: SymbolPickerProps): ReactNode {
  const { setFields } = useObjectsFeature().editor;
  const [category, setCategory] = useState<keyof typeof ENTRIES>(
    findUnitSvg(draft.symbol) === null ? 'glyphs' : 'units'
  );
  const columnCount = useColumnCount(MIN_CELL_WIDTHS[category]);
  // Rounded down, so that a full row never exceeds 100%.
  const cellWidthPercent = Math.floor(1000 / columnCount) / 10;

  function selectSymbol(symbol: string): void {
    setFields({ symbol });
    onDone();
  }

  return (
    <>
      <SegmentedControl
        label={t('objects.symbols.category')}
        values={CATEGORIES}
        selectedValue={category}
        getLabel={(value) => t(`objects.symbols.${value}`)}
        onChange={setCategory}
      />
      <View role="radiogroup" style={styles.grid}>
        {ENTRIES[category].map(({ symbol }) => (
          <View
            key={symbol}
            style={[styles.cell, { width: `${cellWidthPercent}%` }]}
          >
            <SymbolOption
              symbol={symbol}
              isSelected={symbol === draft.symbol}
              hasCaption
              onSelect={selectSymbol}
            />
          </View>
        ))}
      </View>
    </>
  );
}

function useColumnCount(minCellWidth: number): number {
  const sheetWidth = Math.min(useWindowDimensions().width, sizes.sheetWidth);
  const gridWidth = sheetWidth - 2 * spacing.lg;
  return Math.max(1, Math.floor(gridWidth / (minCellWidth * useFontScale())));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});

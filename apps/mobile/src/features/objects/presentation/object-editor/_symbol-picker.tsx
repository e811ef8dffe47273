import {
  AFFILIATIONS,
  findUnitSvg,
  GLYPHS,
  listUnits,
  spacing,
} from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { SymbolOption } from './_symbol-option';

const CATEGORIES = ['glyphs', 'units'] as const;

const ENTRIES = {
  // `emergency` alerts the whole group, so only the emergency button sets it.
  glyphs: GLYPHS.filter(({ symbol }) => symbol !== 'emergency'),
  units: AFFILIATIONS.flatMap(listUnits),
};

interface SymbolPickerProps {
  readonly draft: ObjectDraft;
  readonly onDone: () => void;
}

export function SymbolPicker({ draft, onDone }: SymbolPickerProps): ReactNode {
  const { setFields } = useObjectsFeature().editor;
  const [category, setCategory] = useState<keyof typeof ENTRIES>(
    findUnitSvg(draft.symbol) === null ? 'glyphs' : 'units'
  );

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
          <View key={symbol} style={styles[category]}>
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  glyphs: { width: '25%', padding: spacing.xs },
  units: { width: '33.33%', padding: spacing.xs },
});

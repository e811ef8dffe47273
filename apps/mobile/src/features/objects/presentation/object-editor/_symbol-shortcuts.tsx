import { spacing } from '@northing/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';

import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { SymbolOption } from './_symbol-option';

const COMMON_SYMBOLS = ['pin', 'flag', 'camp', 'hazard', 'medical'];

/** Below this width in dp, five symbols and the button do not fit one row. */
const MIN_FULL_ROW_WIDTH = 364;

interface SymbolShortcutsProps {
  readonly draft: ObjectDraft;
  readonly onOpenPicker: () => void;
}

/** One row of common symbols, which always includes the selected one. */
export function SymbolShortcuts({
  draft,
  onOpenPicker,
}: SymbolShortcutsProps): ReactNode {
  const { setFields } = useObjectsFeature().editor;
  const isNarrow = useWindowDimensions().width < MIN_FULL_ROW_WIDTH;
  const commonSymbols = isNarrow ? COMMON_SYMBOLS.slice(0, -1) : COMMON_SYMBOLS;
  const symbols = commonSymbols.includes(draft.symbol)
    ? commonSymbols
    : [...commonSymbols.slice(0, -1), draft.symbol];

  return (
    <View
      role="radiogroup"
      aria-label={t('objects.picker.symbol')}
      style={styles.row}
    >
      {symbols.map((symbol) => (
        <SymbolOption
          key={symbol}
          symbol={symbol}
          isSelected={symbol === draft.symbol}
          onSelect={() => setFields({ symbol })}
        />
      ))}
      <IconButton
        variant="square"
        icon={Ellipsis}
        label={t('objects.symbols.more')}
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

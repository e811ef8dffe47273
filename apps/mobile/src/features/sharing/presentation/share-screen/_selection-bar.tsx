import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { formatCount, t } from '@/core/i18n/translate';

import type { IdSelection } from './_use-id-selection';

interface SelectionBarProps {
  readonly selection: IdSelection;
  /** The ids of the items that match the search. */
  readonly listedIds: readonly string[];
}

export function SelectionBar({
  selection: { selectedIds, setSelected },
  listedIds,
}: SelectionBarProps): ReactNode {
  const areAllSelected =
    listedIds.length > 0 && listedIds.every((id) => selectedIds.has(id));

  return (
    <View style={styles.bar}>
      <Text variant="secondary" color="secondaryText" isTabular>
        {formatCount('share.selectedCount', selectedIds.size)}
      </Text>
      <Button
        variant="plain"
        label={t(areAllSelected ? 'share.selectNone' : 'share.selectAll')}
        isDisabled={listedIds.length === 0}
        onPress={() => setSelected(listedIds, !areAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
});

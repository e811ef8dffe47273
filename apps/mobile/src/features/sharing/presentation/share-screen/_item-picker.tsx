import { spacing } from '@northing/design';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
import { Touchable } from '@/core/components/touchable';
import { formatCount, t } from '@/core/i18n/translate';
import { filterListEntries } from '@/features/objects/domain/list-entries';
import { useListEntries } from '@/features/objects/presentation/use-list-entries';

import { ActionFooter, ScrollBody } from '../action-layout';
import { ItemRow } from '../item-row';
import { SelectionMark } from '../selection-mark';
import { useSharingFeature } from '../sharing-context';

export function ItemPicker(): ReactNode {
  const { selectItems } = useSharingFeature();
  const entries = useListEntries();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set()
  );
  const matches = useMemo(
    () =>
      filterListEntries(entries, { text: query, type: 'all' }).map(
        ({ item }) => item
      ),
    [entries, query]
  );
  const areAllSelected =
    matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  if (entries.length === 0) return <NothingToShare />;
  return (
    <>
      <TextField
        label={t('share.search')}
        placeholder={t('share.search.placeholder')}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      <View style={styles.selectionBar}>
        <Text variant="secondary" color="secondaryText" isTabular>
          {formatCount('share.selectedCount', selectedIds.size)}
        </Text>
        <Button
          variant="plain"
          label={t(areAllSelected ? 'share.selectNone' : 'share.selectAll')}
          isDisabled={matches.length === 0}
          onPress={() =>
            setSelected(
              matches.map(({ id }) => id),
              !areAllSelected
            )
          }
        />
      </View>
      <FlashList
        data={matches}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('share.noMatch.title')}
            message={t('share.noMatch.message')}
          />
        }
        renderItem={({ item, index }) => {
          const isSelected = selectedIds.has(item.id);
          return (
            <CardSegment index={index} rowCount={matches.length}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                onPress={() => setSelected([item.id], !isSelected)}
              >
                <ItemRow
                  item={item}
                  trailing={<SelectionMark isSelected={isSelected} />}
                />
              </Touchable>
            </CardSegment>
          );
        }}
      />
      <ActionFooter>
        <Button
          label={t('share.next')}
          isDisabled={selectedIds.size === 0}
          onPress={() => {
            selectItems(selectedIds);
            router.navigate('/share-selection');
          }}
        />
      </ActionFooter>
    </>
  );
}

function NothingToShare(): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        icon={ShareIcon}
        title={t('share.empty.title')}
        message={t('share.empty.message')}
        action={{
          label: t('share.empty.action'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  selectionBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
});

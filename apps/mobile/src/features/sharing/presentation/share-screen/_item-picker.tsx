import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/search-field';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { filterListEntries } from '@/features/objects/domain/list-entries';
import { useListEntries } from '@/features/objects/presentation/use-list-entries';

import { ActionFooter, ScrollBody } from '../action-layout';
import { ItemRow } from '../item-row';
import { SelectionMark } from '../selection-mark';
import { useSharingFeature } from '../sharing-context';
import { SelectionBar } from './_selection-bar';
import { useIdSelection } from './_use-id-selection';

export function ItemPicker(): ReactNode {
  const { selectItems } = useSharingFeature();
  const entries = useListEntries();
  const [query, setQuery] = useState('');
  const selection = useIdSelection();
  const { selectedIds, setSelected } = selection;
  const matches = useMemo(
    () =>
      filterListEntries(entries, { text: query, type: 'all' }).map(
        ({ item }) => item
      ),
    [entries, query]
  );

  if (entries.length === 0) return <NothingToShare />;
  return (
    <>
      <SearchField
        text={query}
        placeholder={t('share.search.placeholder')}
        onChange={setQuery}
      />
      <SelectionBar
        selection={selection}
        listedIds={matches.map(({ id }) => id)}
      />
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

import { spacing } from '@northing/design';
import type { LatLon } from '@northing/geo';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { t } from '@/core/i18n/translate';

import {
  filterListEntries,
  type ListEntry,
  type ListQuery,
  sortByDistance,
} from '../../domain/list-entries';
import { EntryRow } from './_entry-row';
import { QueryControls } from './_query-controls';
import { SortRow } from './_sort-row';

const EMPTY_QUERY: ListQuery = { text: '', type: 'all' };

export function EntryList({
  entries,
}: {
  readonly entries: readonly ListEntry[];
}): ReactNode {
  const [query, setQuery] = useState(EMPTY_QUERY);
  // Fixed when it is chosen, so that no row moves while the user reaches for it.
  const [sortOrigin, setSortOrigin] = useState<LatLon | null>(null);
  const sortedEntries = useMemo(
    () => (sortOrigin ? sortByDistance(entries, sortOrigin) : entries),
    [entries, sortOrigin]
  );
  const matches = useMemo(
    () => filterListEntries(sortedEntries, query),
    [sortedEntries, query]
  );

  return (
    <View style={styles.list}>
      <FlashList
        data={matches}
        keyExtractor={({ item }) => item.id}
        getItemType={({ type }) => type}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={matches.length}>
            <EntryRow entry={item} />
          </CardSegment>
        )}
        // Rows that a wider search adds above must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <QueryControls query={query} onChange={setQuery} />
            {matches.length > 0 && (
              <SortRow
                entryCount={matches.length}
                origin={sortOrigin}
                onChange={setSortOrigin}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('objects.list.noMatch.title')}
            message={t('objects.list.noMatch.message')}
            action={{
              label: t('objects.list.noMatch.action'),
              onPress: () => setQuery(EMPTY_QUERY),
            }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the screen's padding, so that the filters scroll to the edge.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});

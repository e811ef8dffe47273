import { spacing } from '@northing/design';
import type { Account, GroupSummary } from '@northing/protocol';
import { filterBySearchText } from '@northing/text';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/core/components/search-field';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import { ConnectionCard } from '../connection-card';
import { useIsLive } from '../group-context';
import { QueryStatus } from '../query-status';
import { useGroupQuery } from '../use-group-query';
import { LeaderButtons } from './_leader-buttons';
import { LeaveGroupButton } from './_leave-group-button';
import { RosterItem } from './_roster-item';
import { SharingCard } from './_sharing-card';
import {
  ROSTER_FILTERS,
  type RosterFilter,
  useRosterEntries,
} from './_use-roster-entries';

/** A shorter roster is read faster than it is searched. */
const MIN_SEARCHABLE_ENTRY_COUNT = 10;

interface RosterListProps {
  readonly account: Account;
  readonly group: GroupSummary;
}

export function RosterList({ account, group }: RosterListProps): ReactNode {
  const isLive = useIsLive();
  const query = useGroupQuery(group.id);
  const entriesByFilter = useRosterEntries();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');

  // Search results replace everything else, to stay above the keyboard.
  const isSearching = searchText !== '';
  const entries = isSearching
    ? filterBySearchText(entriesByFilter.all, searchText)
    : entriesByFilter[filter];
  const isLong = entriesByFilter.all.length >= MIN_SEARCHABLE_ENTRY_COUNT;

  const header = (
    <View style={styles.header}>
      {!isLive && <ConnectionCard />}
      <SharingCard />
      {account.role === 'leader' && <LeaderButtons />}
      {(isLong || filter !== 'all') && (
        <SegmentedControl
          label={t('group.filter')}
          values={ROSTER_FILTERS}
          selectedValue={filter}
          getLabel={(value) =>
            t(`group.filter.${value}`, { count: entriesByFilter[value].length })
          }
          onChange={setFilter}
        />
      )}
      <QueryStatus query={query} />
    </View>
  );
  const footer = <LeaveGroupButton account={account} groupName={group.name} />;

  return (
    <>
      {(isLong || isSearching) && (
        <View style={styles.search}>
          <SearchField
            text={searchText}
            placeholder={t('group.searchPlaceholder')}
            onChange={setSearchText}
          />
        </View>
      )}
      <FlashList
        // A search starts at the top, and so does the list after it.
        key={String(isSearching)}
        data={entries}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item, index }) => (
          <RosterItem entry={item} index={index} entries={entries} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={isSearching ? null : header}
        ListFooterComponent={isSearching ? null : footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={
          query.data && (
            <Text color="secondaryText" style={styles.emptyText}>
              {t(isSearching ? 'group.noMatch' : 'group.allReporting')}
            </Text>
          )
        }
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.md },
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.lg },
  emptyText: { padding: spacing.xl, textAlign: 'center' },
});

import { spacing } from '@northing/design';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import {
  filterListEntries,
  type ListEntry,
  type ListQuery,
} from '../../domain/list-entries';
import { useObjectsFeature } from '../objects-context';
import { useListEntries } from '../use-list-entries';
import { EntryRow } from './_entry-row';
import { QueryControls } from './_query-controls';

const EMPTY_QUERY: ListQuery = { text: '', type: 'all' };

export function ObjectsScreen(): ReactNode {
  const { toasts } = useCore();
  const { editor, getRemainingCapacity } = useObjectsFeature();
  const entries = useListEntries();

  function openNewObject(): void {
    if (getRemainingCapacity() === 0) {
      toasts.showError(createLimitError('objectCount'));
      return;
    }
    editor.openObject(null);
    router.dismissTo('/');
  }

  const addAction = { label: t('objects.action.add'), onPress: openNewObject };
  const isEmpty = entries.length === 0;
  return (
    <Screen
      title={t('objects.title')}
      headerAction={
        !isEmpty && (
          <>
            <IconButton
              icon={ShareIcon}
              label={t('share.title')}
              onPress={openShareScreen}
            />
            <IconButton icon={Plus} {...addAction} />
          </>
        )
      }
    >
      {isEmpty ? (
        <ScrollView>
          <EmptyState
            icon={MapPin}
            title={t('objects.list.empty.title')}
            message={t('objects.list.empty.message')}
            action={addAction}
          />
        </ScrollView>
      ) : (
        <EntryList entries={entries} />
      )}
    </Screen>
  );
}

function EntryList({
  entries,
}: {
  readonly entries: readonly ListEntry[];
}): ReactNode {
  const [query, setQuery] = useState(EMPTY_QUERY);
  const matches = useMemo(
    () => filterListEntries(entries, query),
    [entries, query]
  );

  return (
    <>
      <QueryControls query={query} onChange={setQuery} />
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
        contentContainerStyle={styles.listContent}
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
    </>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: spacing.xl },
});

import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import { useObjectsFeature } from '../objects-context';
import { useListEntries } from '../use-list-entries';
import { EntryList } from './_entry-list';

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
          <View style={styles.actions}>
            <IconButton
              variant="plain"
              icon={ShareIcon}
              label={t('share.title')}
              onPress={openShareScreen}
            />
            <IconButton icon={Plus} {...addAction} />
          </View>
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});

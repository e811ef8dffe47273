import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/core/components/switch-row';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { useSyncStatus } from '../use-object-summary';

export function PublishSwitch({
  draft,
}: {
  readonly draft: ObjectDraft;
}): ReactNode {
  const { setFields } = useObjectsFeature().editor;
  const group = useAccount()?.group;
  const syncStatus = useSyncStatus(draft.original?.id);
  const originalGroupId = draft.original?.groupId;
  // An object of another account's group cannot move to this one.
  if (!group || (originalGroupId && originalGroupId !== group.id)) return null;

  const isWithdrawn = originalGroupId && draft.groupId === null;
  return (
    <View style={styles.row}>
      <SwitchRow
        title={t('publish.title')}
        subtitle={
          isWithdrawn
            ? t('publish.withdrawal')
            : [group.name, syncStatus].filter(Boolean).join(' · ')
        }
        isOn={draft.groupId !== null}
        onChange={(isOn) => setFields({ groupId: isOn ? group.id : null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet's padding replaces the row's own.
  row: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});

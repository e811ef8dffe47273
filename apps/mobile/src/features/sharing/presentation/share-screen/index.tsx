import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useSharingState } from '../sharing-context';
import { ItemPicker } from './_item-picker';
import { SelectionLoader } from './_selection-loader';

/** Shares the items of the comma-separated `ids` parameter, or asks for some. */
export function ShareScreen(): ReactNode {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const requestedIds = useMemo(() => new Set(String(ids).split(',')), [ids]);

  return (
    <Screen title={t('share.title')}>
      {ids === undefined ? (
        <ItemPicker />
      ) : (
        <SelectionLoader ids={requestedIds} />
      )}
    </Screen>
  );
}

/** Follows the picker, whose selection can be too large for a parameter. */
export function ShareSelectionScreen(): ReactNode {
  const selectedIds = useSharingState((state) => state.selectedIds);
  return (
    <Screen title={t('share.title')}>
      <SelectionLoader ids={selectedIds} />
    </Screen>
  );
}

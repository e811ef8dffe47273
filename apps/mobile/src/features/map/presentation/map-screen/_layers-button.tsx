import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';
import { useAccount } from '@/features/account/presentation/account-context';

import { useMapFeature } from '../map-context';

/** A group's status and SOS button fill the top bar of a narrow window. */
export function useIsLayersButtonInTopBar(): boolean {
  const isNarrowWindow = useIsNarrowWindow();
  const group = useAccount()?.group;
  return !(isNarrowWindow && group);
}

export function LayersButton(): ReactNode {
  const { setOverlay } = useMapFeature();
  return (
    <IconButton
      variant="map"
      icon={Layers}
      label={t('map.layers')}
      onPress={() => setOverlay('layers')}
    />
  );
}

import type { ReactNode } from 'react';

import type { MapSelection } from '@/core/navigation/show-on-map';
import type { LayerSettingName } from '@/features/settings/domain/settings';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useMapScreenState } from '../map-context';

interface OptionalLayerProps {
  readonly settingName: LayerSettingName;
  /** A hidden layer still appears while an item of this type is selected. */
  readonly selectionType?: MapSelection['type'];
  readonly children: ReactNode;
}

/** Mounts `children` while their toggle in the Layers sheet is on. */
export function OptionalLayer({
  settingName,
  selectionType,
  children,
}: OptionalLayerProps): ReactNode {
  const isOn = useSetting(settingName);
  const hasSelectedItem = useMapScreenState(
    ({ selection }) => selection !== null && selection.type === selectionType
  );
  return isOn || hasSelectedItem ? children : null;
}

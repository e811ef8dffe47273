import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import { t } from '@/core/i18n/translate';

import type { MapCanvasProps } from '../map-engine';

export function MissingKeyCanvas({ padding }: MapCanvasProps): ReactNode {
  return (
    <View style={{ paddingTop: padding.top }}>
      <EmptyState
        icon={MapIcon}
        title={t('map.missingKey.title')}
        message={t('map.missingKey.message')}
      />
    </View>
  );
}

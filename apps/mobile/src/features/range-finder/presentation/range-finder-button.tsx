import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';

export function RangeFinderButton(): ReactNode {
  return (
    <IconButton
      variant="map"
      icon={Binoculars}
      label={t('rangeFinder.title')}
      onPress={() => router.navigate('/range-finder')}
    />
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';

export function AddTrackerButton(): ReactNode {
  return (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('tracker.add')}
      onPress={() => router.navigate('/add-tracker')}
    />
  );
}

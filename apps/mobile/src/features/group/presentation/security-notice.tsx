import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import {
  useSetting,
  useUpdateSettings,
} from '@/features/settings/presentation/settings-context';

export function SecurityNotice(): ReactNode {
  const hasSeenNotice = useSetting('hasSeenSecurityNotice');
  const updateSettings = useUpdateSettings();
  if (hasSeenNotice) return null;

  return (
    <Card isPadded>
      <Text role="heading" variant="heading">
        {t('account.securityNotice.title')}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {t('account.securityNotice.message')}
      </Text>
      <Button
        variant="secondary"
        label={t('account.securityNotice.confirm')}
        onPress={() => updateSettings({ hasSeenSecurityNotice: true })}
      />
    </Card>
  );
}

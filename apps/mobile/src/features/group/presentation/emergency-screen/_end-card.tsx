import { spacing } from '@northing/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';
import { useEmergencyEndReason } from '../use-emergency-end-reason';

export function EndCard(): ReactNode {
  const { confirmEmergencyEnd } = useGroupFeature();
  const reason = useEmergencyEndReason();
  if (reason === null) return null;

  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      <ListRow
        leading={<IconBadge icon={BellOff} color="warning" />}
        title={t('emergency.end.title')}
        subtitle={reason}
      />
      <Button
        variant="plain"
        label={t('emergency.end.confirm')}
        onPress={confirmEmergencyEnd}
      />
    </Card>
  );
}

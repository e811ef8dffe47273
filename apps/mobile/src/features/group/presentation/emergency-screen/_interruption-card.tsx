import { spacing } from '@northing/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';
import { useInterruptionText } from '../use-interruption-text';

export function InterruptionCard(): ReactNode {
  const { confirmInterruption } = useGroupFeature();
  const text = useInterruptionText();
  if (text === null) return null;

  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      <ListRow
        leading={<IconBadge icon={BellOff} color="warning" />}
        title={text.title}
        subtitle={text.detail}
      />
      <Button
        variant="plain"
        label={t('emergency.interruption.confirm')}
        onPress={confirmInterruption}
      />
    </Card>
  );
}

import { spacing } from '@northing/design';
import { formatCoordinate } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ConfirmedAction } from '@/core/components/confirmed-action';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { catchAsError } from '@/core/errors/app-error';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useObjectsFeature } from '@/features/objects/presentation/objects-context';
import { useSetting } from '@/features/settings/presentation/settings-context';
import { buildContentText } from '@/features/sharing/domain/message-text';
import { useSharingFeature } from '@/features/sharing/presentation/sharing-context';

import { TargetButtons } from '../target-buttons';
import { useEmergencySummary } from '../use-emergency-summary';

interface EmergencyProps {
  readonly emergency: MapObject;
}

export function EmergencyCard({ emergency }: EmergencyProps): ReactNode {
  const { deleteObject } = useObjectsFeature();
  const { title, detail, ownStatus, target } = useEmergencySummary(emergency);
  const coordFormat = useSetting('coordFormat');
  const [position] = emergency.coords;

  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      <ListRow
        leading={<IconBadge icon={Siren} color="danger" />}
        title={title}
        subtitle={detail}
      />
      <View style={styles.body}>
        {position && (
          <Text variant="readout" isTabular selectable>
            {preventAngleWrapping(formatCoordinate(position, coordFormat))}
          </Text>
        )}
        {ownStatus && (
          <Text
            role="alert"
            color={ownStatus === 'waiting' ? 'warning' : 'secondaryText'}
          >
            {t(`emergency.own.${ownStatus}Detail`)}
          </Text>
        )}
        {ownStatus && (
          <SmsButton emergency={emergency} isUrgent={ownStatus === 'waiting'} />
        )}
        {target && <TargetButtons type="object" {...target} />}
        <ConfirmedAction
          button={{ variant: 'plainDestructive', label: t('emergency.cancel') }}
          dialog={{
            title: t('emergency.cancelTitle', { name: emergency.name }),
            message: t('emergency.cancelMessage'),
            confirmLabel: t('emergency.cancelConfirm'),
            cancelLabel: t('emergency.keep'),
            isDestructive: true,
          }}
          run={() => deleteObject(emergency)}
        />
      </View>
    </Card>
  );
}

function SmsButton({
  emergency,
  isUrgent,
}: EmergencyProps & { readonly isUrgent: boolean }): ReactNode {
  const { composer } = useSharingFeature();
  const text = [
    t('emergency.smsComment', { name: emergency.name }),
    buildContentText({ objects: [emergency], routes: [], tracks: [] }),
  ].join('\n');
  const { submit, isPending } = useResultMutation({
    run: () =>
      catchAsError('emergency.error.sms', () => composer.composeSms(text)),
  });

  return (
    <Button
      variant={isUrgent ? 'destructive' : 'secondary'}
      icon={MessageSquare}
      label={t('emergency.sendSms')}
      isPending={isPending}
      onPress={submit}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

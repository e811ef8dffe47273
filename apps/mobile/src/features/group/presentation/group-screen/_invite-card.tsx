import { formatInviteCode, type Invite } from '@northing/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useAccountFeature } from '@/features/account/presentation/account-context';

export function InviteCard(): ReactNode {
  const { callServer } = useAccountFeature();
  const [invite, setInvite] = useState<Invite | null>(null);
  const { submit, isPending } = useResultMutation({
    run: () => callServer((api) => api.createInvite()),
    onSuccess: (createdInvite) => setInvite(createdInvite),
  });

  if (invite === null) {
    return (
      <Button
        icon={UserPlus}
        label={t('group.invite')}
        isPending={isPending}
        onPress={submit}
      />
    );
  }
  return (
    <Card isPadded>
      <View>
        <Text variant="label" color="secondaryText">
          {t('group.inviteCode').toUpperCase()}
        </Text>
        <Text variant="readout" selectable>
          {formatInviteCode(invite.code)}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {t('group.inviteValidity')}
        </Text>
      </View>
    </Card>
  );
}

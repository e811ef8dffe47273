import { formatInviteLink } from '@northing/client';
import { palettes, spacing } from '@northing/design';
import { formatInviteCode } from '@northing/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ConfirmedAction } from '@/core/components/confirmed-action';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useThemeName } from '@/core/theme/theme-context';
import { useAccountFeature } from '@/features/account/presentation/account-context';
import { useSharingFeature } from '@/features/sharing/presentation/sharing-context';

const QR_SIZE_DP = 144;

interface InviteCardProps {
  readonly serverUrl: string;
  readonly groupName: string;
}

export function InviteCard(props: InviteCardProps): ReactNode {
  const { callServer } = useAccountFeature();
  const [code, setCode] = useState<string | null>(null);
  const { submit, isPending } = useResultMutation({
    run: () => callServer((api) => api.createInvite()),
    onSuccess: (invite) => setCode(invite.code),
  });

  if (code !== null) {
    return (
      <InviteDetails {...props} code={code} onRevoked={() => setCode(null)} />
    );
  }
  return (
    <Button
      icon={UserPlus}
      label={t('group.invite')}
      isPending={isPending}
      onPress={submit}
    />
  );
}

interface InviteDetailsProps extends InviteCardProps {
  readonly code: string;
  readonly onRevoked: () => void;
}

function InviteDetails({
  serverUrl,
  groupName,
  code,
  onRevoked,
}: InviteDetailsProps): ReactNode {
  const { toasts } = useCore();
  const { composer } = useSharingFeature();
  const link = formatInviteLink({ serverUrl, code });
  const message = t('group.inviteMessage', {
    name: groupName,
    link,
    server: serverUrl,
    code: formatInviteCode(code),
  });

  return (
    <Card style={styles.card}>
      <InviteQrCode link={link} />
      <View style={styles.details}>
        <Text variant="label" color="secondaryText">
          {t('group.inviteCode').toUpperCase()}
        </Text>
        <Text variant="heading" selectable style={styles.code}>
          {formatInviteCode(code)}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {t('group.inviteValidity')}
        </Text>
        <View style={styles.actions}>
          <Button
            variant="plain"
            label={t('group.shareInvite')}
            style={styles.action}
            onPress={() =>
              toasts.reportFailure(
                catchAsError('error.unexpected', () =>
                  composer.shareText(message)
                )
              )
            }
          />
          <RevokeButton onRevoked={onRevoked} />
        </View>
      </View>
    </Card>
  );
}

/** Scanners need dark modules on a lighter ground in every theme. */
function InviteQrCode({ link }: { readonly link: string }): ReactNode {
  const isNight = useThemeName() === 'night';
  return (
    <View accessible role="img" aria-label={t('group.inviteQr')}>
      <QrCode
        value={link}
        size={QR_SIZE_DP}
        quietZone={spacing.sm}
        color={palettes.night.background}
        backgroundColor={isNight ? palettes.night.text : palettes.light.card}
      />
    </View>
  );
}

function RevokeButton({
  onRevoked,
}: Pick<InviteDetailsProps, 'onRevoked'>): ReactNode {
  const { toasts } = useCore();
  const { callServer } = useAccountFeature();
  return (
    <ConfirmedAction
      button={{
        variant: 'plainDestructive',
        label: t('group.revoke'),
        style: styles.action,
      }}
      dialog={{
        title: t('group.revokeTitle'),
        message: t('group.revokeMessage'),
        confirmLabel: t('group.revokeConfirm'),
        isDestructive: true,
      }}
      run={() => callServer((api) => api.revokeInvites())}
      onSuccess={() => {
        onRevoked();
        toasts.showMessage(t('group.revoked'));
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    columnGap: spacing.md,
    padding: spacing.md,
  },
  details: { paddingTop: spacing.sm },
  code: { letterSpacing: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: { paddingHorizontal: 0 },
});

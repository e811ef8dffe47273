import { formatInviteLink } from '@northing/client';
import { formatInviteCode, inviteCodeSchema } from '@northing/protocol';
import { useKeepAwake } from 'expo-keep-awake';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { ScrollScreen } from '@/core/components/screen';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useAccountState } from '@/features/account/presentation/account-context';
import { useSharingFeature } from '@/features/sharing/presentation/sharing-context';

import { InviteCard } from './_invite-card';
import { RevokeButton } from './_revoke-button';

/** Shows the invite that the `code` parameter holds, with the screen kept on. */
export function InviteScreen(): ReactNode {
  const code = inviteCodeSchema.safeParse(useLocalSearchParams().code).data;
  const session = useAccountState((state) => state.session);
  const { composer } = useSharingFeature();
  const { submit: shareText } = useResultMutation({
    run: (text: string) =>
      catchAsError('error.unexpected', () => composer.shareText(text)),
  });
  // Android rejects the release if its activity is already destroyed.
  useKeepAwake('invite', { suppressDeactivateWarnings: true });

  if (!code || session.status === 'signed-out' || !session.account.group) {
    return <Redirect href="/group" />;
  }
  const link = formatInviteLink({ serverUrl: session.baseUrl, code });
  const message = t('group.inviteMessage', {
    name: session.account.group.name,
    link,
    server: session.baseUrl,
    code: formatInviteCode(code),
  });

  return (
    <ScrollScreen title={t('group.invite')}>
      <InviteCard link={link} code={code} />
      <Button
        icon={ShareIcon}
        label={t('group.shareInvite')}
        onPress={() => shareText(message)}
      />
      <RevokeButton />
    </ScrollScreen>
  );
}

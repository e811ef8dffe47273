import {
  formatInviteLink,
  type InviteLink,
  parseInviteLink,
} from '@northing/client';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import { useAccountState } from '@/features/account/presentation/account-context';
import { CredentialForms } from '@/features/account/presentation/credential-forms';
import { ServerRow } from '@/features/account/presentation/server-row';

import { SecurityNotice } from '../security-notice';
import { JoinAttempt } from './_join-attempt';
import { ServerQuestion } from './_server-question';

/** Opens for `northing://join?server=…&code=…` and for a scanned invite. */
export function JoinScreen(): ReactNode {
  const { server = '', code = '' } = useLocalSearchParams<{
    server?: string;
    code?: string;
  }>();
  const link = formatInviteLink({ serverUrl: server, code });
  const invite = parseInviteLink(link);

  return (
    <ScrollScreen title={t('join.title')}>
      {invite.isOk() ? (
        <JoinSteps key={link} invite={invite.value} />
      ) : (
        <EmptyState
          icon={Unlink}
          title={t('join.invalid')}
          message={t(`join.error.${invite.error.code}`)}
          action={{
            label: t('join.enterCode'),
            onPress: () => router.dismissTo('/group'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

/** No request reaches the invite's server before the user confirms it. */
function JoinSteps({
  invite: { serverUrl, code },
}: {
  readonly invite: InviteLink;
}): ReactNode {
  const [isConfirmed, setIsConfirmed] = useState(false);
  const currentUrl = useAccountState(({ session }) =>
    session.status === 'signed-in' ? session.baseUrl : null
  );

  if (!isConfirmed) {
    return (
      <ServerQuestion
        serverUrl={serverUrl}
        replacedUrl={currentUrl === serverUrl ? null : currentUrl}
        onConfirmed={() => setIsConfirmed(true)}
      />
    );
  }
  if (currentUrl === serverUrl) return <JoinAttempt code={code} />;
  return (
    <>
      <SecurityNotice />
      <Card>
        <ServerRow baseUrl={serverUrl} />
      </Card>
      <SectionLabel text={t('account.signIn')} />
      <CredentialForms baseUrl={serverUrl} />
    </>
  );
}

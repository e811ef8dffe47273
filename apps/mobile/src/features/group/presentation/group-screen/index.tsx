import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccountState } from '@/features/account/presentation/account-context';

import { EnrolmentForms } from './_enrolment-forms';
import { MemberList } from './_member-list';
import { ScanInviteButton } from './_scan-invite-button';
import { SharingPrompt } from './_sharing-prompt';

export function GroupScreen(): ReactNode {
  const session = useAccountState((state) => state.session);
  if (session.status === 'signed-out') return <SignedOutState />;

  const { group } = session.account;
  if (group === null) {
    return (
      <ScrollScreen title={t('group.title')}>
        <EnrolmentForms />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={group.name}>
      <MemberList session={session} group={group} />
      <SharingPrompt groupName={group.name} />
    </Screen>
  );
}

function SignedOutState(): ReactNode {
  return (
    <ScrollScreen title={t('group.title')}>
      <EmptyState
        icon={Users}
        title={t('group.signedOut.title')}
        message={t('group.signedOut.message')}
      />
      <ScanInviteButton />
      <Button
        variant="secondary"
        label={t('account.signIn')}
        onPress={() => router.navigate('/server')}
      />
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccountState } from '@/features/account/presentation/account-context';
import { AccountSection } from '@/features/account/presentation/account-section';
import { SignInSection } from '@/features/account/presentation/sign-in-section';

import { ConnectionCard } from '../connection-card';
import { SecurityNotice } from '../security-notice';
import { DeleteAccountButton } from './_delete-account-button';
import { MembershipSection } from './_membership-section';

export function ServerScreen(): ReactNode {
  const session = useAccountState((state) => state.session);

  return (
    <ScrollScreen title={t('connection.title')}>
      <SecurityNotice />
      <ConnectionCard />
      {session.status === 'signed-in' ? (
        <>
          <MembershipSection account={session.account} />
          <AccountSection session={session} />
          <DeleteAccountButton session={session} />
        </>
      ) : (
        <SignInSection />
      )}
    </ScrollScreen>
  );
}

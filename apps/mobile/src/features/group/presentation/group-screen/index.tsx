import type { Account, GroupSummary } from '@northing/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { hasDefaultName } from '@/features/account/domain/session';
import { useAccountState } from '@/features/account/presentation/account-context';

import { EnrolmentForms } from './_enrolment-forms';
import { NamePrompt } from './_name-prompt';
import { RosterList } from './_roster-list';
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
  return <MemberContent account={session.account} group={group} />;
}

interface MemberContentProps {
  readonly account: Account;
  readonly group: GroupSummary;
}

/** The `joined` parameter asks a new member for a name, then about sharing. */
function MemberContent({ account, group }: MemberContentProps): ReactNode {
  const hasJustJoined = useLocalSearchParams().joined !== undefined;
  const [isNameChosen, setIsNameChosen] = useState(false);

  if (hasJustJoined && !isNameChosen && hasDefaultName(account)) {
    return (
      <NamePrompt
        groupName={group.name}
        defaultName={account.name}
        onDone={() => setIsNameChosen(true)}
      />
    );
  }
  return (
    <Screen title={group.name}>
      <RosterList account={account} group={group} />
      {hasJustJoined && (
        <SharingPrompt
          groupName={group.name}
          onClose={() => router.setParams({ joined: undefined })}
        />
      )}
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

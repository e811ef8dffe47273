import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { EnrolmentForms } from './_enrolment-forms';
import { MemberList } from './_member-list';
import { SharingPrompt } from './_sharing-prompt';

export function GroupScreen(): ReactNode {
  const account = useAccount();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  if (account?.group) {
    return (
      <Screen title={account.group.name}>
        <MemberList groupId={account.group.id} />
        {isPromptOpen && (
          <SharingPrompt
            groupName={account.group.name}
            onClose={() => setIsPromptOpen(false)}
          />
        )}
      </Screen>
    );
  }
  return (
    <ScrollScreen title={t('group.title')}>
      {account === null ? (
        <EmptyState
          icon={Users}
          title={t('group.signedOut.title')}
          message={t('group.signedOut.message')}
          action={{
            label: t('account.signIn'),
            onPress: () => router.navigate('/server'),
          }}
        />
      ) : (
        <EnrolmentForms onEnrolled={() => setIsPromptOpen(true)} />
      )}
    </ScrollScreen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { useEntityLabel, useGroupState } from '../group-context';
import { GroupRequiredState } from '../group-required-state';
import { LeaderActions } from './_leader-actions';
import { PositionCard } from './_position-card';

export function MemberScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const account = useAccount();
  const roster = useGroupState((state) => state.roster);
  const member = roster?.members.find((entry) => entry.userId === userId);
  const label = useEntityLabel(userId, member?.name ?? '');
  if (!account?.group) return <GroupRequiredState title={t('member.title')} />;

  if (member === undefined) {
    return (
      <ScrollScreen title={t('member.title')}>
        <EmptyState
          icon={UserX}
          title={t('member.gone.title')}
          message={t('member.gone.message')}
          action={{
            label: t('member.gone.action'),
            onPress: () => router.dismissTo('/group'),
          }}
        />
      </ScrollScreen>
    );
  }
  const isSelf = account.userId === userId;
  return (
    <ScrollScreen title={label}>
      {label !== member.name && (
        <Text variant="secondary" color="secondaryText">
          {t('member.duplicateName')}
        </Text>
      )}
      <PositionCard member={member} isSelf={isSelf} />
      {account.role === 'leader' && (
        <LeaderActions member={member} isSelf={isSelf} />
      )}
    </ScrollScreen>
  );
}

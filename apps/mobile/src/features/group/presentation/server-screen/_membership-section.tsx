import type { Account } from '@northing/protocol';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';

export function MembershipSection({
  account,
}: {
  readonly account: Account;
}): ReactNode {
  const { group, role, subscriptionActive } = account;
  return (
    <>
      <SectionLabel text={t('group.title')} />
      <Card>
        <ListRow
          leading={<IconBadge icon={Users} />}
          title={group?.name ?? t('group.none')}
          subtitle={t(role === null ? 'group.noneHint' : `group.role.${role}`)}
          onPress={() => router.dismissTo('/group')}
        />
        {group !== null && (
          <>
            <Divider />
            <ListRow
              leading={
                <IconBadge
                  icon={subscriptionActive ? CalendarCheck : CalendarX}
                  color={subscriptionActive ? 'primary' : 'warning'}
                />
              }
              title={t('connection.subscription')}
              subtitle={describeSubscription(account)}
            />
          </>
        )}
      </Card>
    </>
  );
}

function describeSubscription({
  subscriptionActive,
  subscriptionEndsAt,
}: Account): string {
  if (subscriptionEndsAt === null) return t('connection.subscriptionNone');
  return t(
    subscriptionActive
      ? 'connection.subscriptionActive'
      : 'connection.subscriptionEnded',
    { date: format(subscriptionEndsAt, 'd MMM yyyy') }
  );
}

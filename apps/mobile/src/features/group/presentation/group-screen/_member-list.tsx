import { spacing } from '@northing/design';
import type { GroupSummary } from '@northing/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import type { Session } from '@/features/account/domain/session';

import { ConnectionCard } from '../connection-card';
import { useGroupState } from '../group-context';
import { RosterStatus } from '../roster-status';
import { useGroupQuery } from '../use-group-query';
import { InviteCard } from './_invite-card';
import { LeaveGroupButton } from './_leave-group-button';
import { MemberRow } from './_member-row';
import { SharingCard } from './_sharing-card';

interface MemberListProps {
  readonly session: Session;
  readonly group: GroupSummary;
}

export function MemberList({
  session: { baseUrl, account },
  group,
}: MemberListProps): ReactNode {
  const isLive = useGroupState((state) => state.connection.status === 'live');
  const query = useGroupQuery(group.id);
  const members = query.data?.members ?? [];

  return (
    <FlashList
      data={members}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={members.length}>
          <MemberRow member={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isLive && <ConnectionCard />}
          <SharingCard />
          <SectionLabel text={t('group.members')} />
          <RosterStatus query={query} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {account.role === 'leader' && (
            <InviteCard serverUrl={baseUrl} groupName={group.name} />
          )}
          <LeaveGroupButton account={account} groupName={group.name} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});

import { spacing } from '@northing/design';
import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSegment } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Notice } from '@/core/components/notice';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { ConnectionCard } from '../connection-card';
import { useGroupState } from '../group-context';
import { useGroupQuery } from '../use-group-query';
import { InviteCard } from './_invite-card';
import { MemberRow } from './_member-row';
import { SharingCard } from './_sharing-card';

export function MemberList({
  groupId,
}: {
  readonly groupId: string;
}): ReactNode {
  const isLeader = useAccount()?.role === 'leader';
  const isLive = useGroupState((state) => state.connection.status === 'live');
  const { data, error, refetch } = useGroupQuery(groupId);
  const members = data?.members ?? [];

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
          {!data && !error && <LoadingIndicator />}
          {error && !data && (
            <Card>
              <Notice
                icon={CircleAlert}
                color="danger"
                message={t(error.textKey)}
                action={{ label: t('common.retry'), onPress: refetch }}
              />
            </Card>
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>{isLeader && <InviteCard />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});

import { spacing } from '@northing/design';
import type { GroupSummary, Tracker } from '@northing/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import type { Session } from '@/features/account/domain/session';

import { ConnectionCard } from '../connection-card';
import { useGroupState } from '../group-context';
import { QueryStatus } from '../query-status';
import { AddTrackerButton } from '../trackers/add-tracker-button';
import { TrackerRow } from '../trackers/tracker-row';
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
  const trackers = query.data?.trackers ?? [];

  function renderTracker(tracker: Tracker, index: number): ReactElement {
    return (
      <>
        {index === 0 && (
          <View style={styles.trackersLabel}>
            <SectionLabel text={t('tracker.section')} />
          </View>
        )}
        <CardSegment index={index} rowCount={trackers.length}>
          <TrackerRow tracker={tracker} />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={[...members, ...trackers]}
      keyExtractor={(item) => ('userId' in item ? item.userId : item.id)}
      getItemType={(item) => ('userId' in item ? 'member' : 'tracker')}
      renderItem={({ item, index }) =>
        'userId' in item ? (
          <CardSegment index={index} rowCount={members.length}>
            <MemberRow member={item} />
          </CardSegment>
        ) : (
          renderTracker(item, index - members.length)
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {!isLive && <ConnectionCard />}
          <SharingCard />
          <SectionLabel text={t('group.members')} />
          <QueryStatus query={query} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {account.role === 'leader' && <AddTrackerButton />}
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
  trackersLabel: { paddingVertical: spacing.md },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});

import { spacing } from '@northing/design';
import type { SharedPosition } from '@northing/formats';
import { formatCoordinate } from '@northing/geo';
import type { GroupSummary, Member } from '@northing/protocol';
import { FlashList } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Card, CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { QueryStatus } from '../query-status';
import { useGroupQuery } from '../use-group-query';
import { useAgeLabel } from '../use-report-age';
import { SenderRow } from './_sender-row';

interface SenderPickerProps {
  readonly group: GroupSummary;
  readonly position: SharedPosition;
}

export function SenderPicker({
  group,
  position,
}: SenderPickerProps): ReactNode {
  const ownId = useAccount()?.userId;
  const query = useGroupQuery(group.id);
  const teammates = (query.data?.members ?? [])
    .filter(({ userId }) => userId !== ownId)
    .sort(
      (a, b) => rankMember(b, position.name) - rankMember(a, position.name)
    );

  return (
    <FlashList
      data={teammates}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={teammates.length}>
          <SenderRow member={item} groupName={group.name} position={position} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <MessageCard position={position} />
          <SectionLabel text={t('relay.pickMember')} />
          <QueryStatus query={query} />
          {query.data && teammates.length === 0 && (
            <Text color="secondaryText">{t('relay.noTeammates')}</Text>
          )}
        </View>
      }
    />
  );
}

/** Ranks a member whose name starts with `senderName` above the others. */
function rankMember({ name }: Member, senderName: string): number {
  return Number(name.toLowerCase().startsWith(senderName.toLowerCase()));
}

function MessageCard({
  position,
}: Pick<SenderPickerProps, 'position'>): ReactNode {
  const coordinate = formatCoordinate(position, useSetting('coordFormat'));
  const age = useAgeLabel(position.at);
  return (
    <Card>
      <ListRow
        leading={<IconBadge icon={MessageSquare} />}
        title={t('relay.from', { name: position.name })}
        subtitle={t('relay.summary', { coordinate, age })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

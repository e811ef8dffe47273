import { spacing } from '@northing/design';
import type { SharedPosition } from '@northing/formats';
import { formatCoordinate } from '@northing/geo';
import type { GroupSummary } from '@northing/protocol';
import { sortByNameMatch } from '@northing/text';
import { FlashList } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Card, CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import {
  useAccount,
  useAccountFeature,
} from '@/features/account/presentation/account-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  buildRosterEntries,
  type RosterEntry,
} from '../../domain/roster-entries';
import { EntityRow } from '../entity-row';
import { QueryStatus } from '../query-status';
import { useGroupQuery } from '../use-group-query';
import { useAgeLabel } from '../use-report-age';
import { RelayDialog } from './_relay-dialog';

interface SenderPickerProps {
  readonly group: GroupSummary;
  readonly position: SharedPosition;
}

export function SenderPicker({
  group,
  position,
}: SenderPickerProps): ReactNode {
  const { toasts } = useCore();
  const { callServer } = useAccountFeature();
  const ownId = useAccount()?.userId;
  const query = useGroupQuery(group.id);
  // A row cannot hold this state, because the list recycles it for others.
  const [sender, setSender] = useState<RosterEntry | null>(null);
  const { lat, lon, at } = position;
  const { submit: relayPosition, isPending } = useResultMutation({
    run: ({ entityId }: RosterEntry) =>
      callServer((api) => api.relayPosition({ entityId, lat, lon, at })),
    onSuccess: (_, { entityId, label }) => {
      toasts.showMessage(t('relay.done', { name: label }));
      showOnMap({
        bounds: { n: lat, s: lat, e: lon, w: lon },
        selection: { type: 'entity', id: entityId },
      });
    },
  });
  const teammates = buildRosterEntries(query.data ?? null).filter(
    ({ entityType, entityId }) => entityType === 'member' && entityId !== ownId
  );
  if (isPending) return <LoadingIndicator />;

  return (
    <>
      <FlashList
        data={sortByNameMatch(teammates, position.name)}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={teammates.length}>
            <EntityRow entry={item} onPress={setSender} />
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
        contentContainerStyle={styles.content}
      />
      {sender && (
        <RelayDialog
          sender={sender}
          groupName={group.name}
          at={at}
          onConfirm={() => relayPosition(sender)}
          onClose={() => setSender(null)}
        />
      )}
    </>
  );
}

function MessageCard({
  position,
}: Pick<SenderPickerProps, 'position'>): ReactNode {
  const coordinate = preventAngleWrapping(
    formatCoordinate(position, useSetting('coordFormat'))
  );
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
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

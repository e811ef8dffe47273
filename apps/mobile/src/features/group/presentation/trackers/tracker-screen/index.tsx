import { router, useLocalSearchParams } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { useEntityLabel } from '../../group-context';
import { GroupRequiredState } from '../../group-required-state';
import { QueryStatus } from '../../query-status';
import { useGroupQuery } from '../../use-group-query';
import { TrackerDetails } from './_tracker-details';

/** No event reports a contact, and a leader who sets a device up waits for one. */
const REFETCH_INTERVAL_MS = 10_000;

export function TrackerScreen(): ReactNode {
  const group = useAccount()?.group;
  if (!group) return <GroupRequiredState title={t('tracker.title')} />;
  return <GroupTrackerScreen groupId={group.id} />;
}

function GroupTrackerScreen({
  groupId,
}: {
  readonly groupId: string;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroupQuery(groupId, REFETCH_INTERVAL_MS);
  const tracker = query.data?.trackers.find((entry) => entry.id === id);
  const title = useEntityLabel(id, tracker?.name ?? t('tracker.title'));

  return (
    <ScrollScreen title={title}>
      <QueryStatus query={query} />
      {tracker && <TrackerDetails tracker={tracker} />}
      {query.data && !tracker && (
        <EmptyState
          icon={Radio}
          title={t('member.gone.title')}
          message={t('tracker.removed')}
          action={{
            label: t('member.gone.action'),
            onPress: () => router.dismissTo('/group'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

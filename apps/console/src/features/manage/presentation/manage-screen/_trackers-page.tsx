import { useQuery } from '@tanstack/react-query';
import { RadioIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  EmptyState,
  QueryFallback,
} from '../../../../core/components/empty-state';
import { ListRow } from '../../../../core/components/list-row';
import { VirtualList } from '../../../../core/components/virtual-list';
import { useCore } from '../../../../core/core-context';
import { formatDateTime } from '../../../../core/i18n/format-time';
import { t } from '../../../../core/i18n/translate';
import { unwrapApiResult } from '../../../../core/server-calls/server-call-error';
import { useAccount } from '../../../account/presentation/account-context';
import type { TrackerEntity } from '../../../group/domain/entity';
import { useEntitiesQuery } from '../../../group/presentation/group-context';
import { EntityBadge } from '../../../team/presentation/entity-badge';
import { RemoveButton } from './_remove-button';
import { TrackerForm } from './_tracker-form';
import styles from './manage-screen.module.css';

export function TrackersPage(): ReactNode {
  const query = useEntitiesQuery();
  const { role, subscriptionActive } = useAccount();
  if (query.data === undefined) return <QueryFallback query={query} />;

  const trackers = query.data.filter((entity) => entity.type === 'tracker');
  return (
    <>
      <div className="card">
        {trackers.length === 0 ? (
          <EmptyState
            icon={RadioIcon}
            title={t('trackerList.empty.title')}
            message={t('trackerList.empty.message')}
          />
        ) : (
          <VirtualList
            label={t('manage.trackers')}
            items={trackers}
            renderItem={(tracker) => <TrackerRow tracker={tracker} />}
          />
        )}
      </div>
      {!subscriptionActive && (
        <p className="card">{t('subscription.missing')}</p>
      )}
      {role === 'leader' && subscriptionActive && (
        <>
          <TrackerForm />
          <TrackerEndpointsCard />
        </>
      )}
    </>
  );
}

function TrackerRow({
  tracker,
}: {
  readonly tracker: TrackerEntity;
}): ReactNode {
  const { role } = useAccount();
  const { id, label, imei, lastContactAt } = tracker;
  const contact = lastContactAt
    ? t('team.lastContact', { time: formatDateTime(lastContactAt) })
    : t('tracker.status.new');

  return (
    <ListRow
      leading={
        <EntityBadge entity={tracker} isFresh={lastContactAt !== null} />
      }
      title={label}
      subtitle={imei ? `${imei} · ${contact}` : contact}
      trailing={
        role === 'leader' && (
          <RemoveButton
            icon={Trash2Icon}
            name={label}
            message={t('tracker.remove.message')}
            call={(api) => api.removeTracker(id)}
          />
        )
      }
    />
  );
}

function TrackerEndpointsCard(): ReactNode {
  const { api } = useCore();
  const query = useQuery({
    queryKey: ['tracker-endpoints'],
    queryFn: () => unwrapApiResult(api.getTrackerEndpoints()),
  });
  if (query.data === undefined) return <QueryFallback query={query} />;

  const { host, listeners, osmandUrl } = query.data;
  return (
    <div className="card stack">
      <h3>{t('tracker.setup')}</h3>
      <p className="secondary">
        {t(
          listeners.length > 0
            ? 'tracker.setup.instructions'
            : 'tracker.setup.noListeners'
        )}
      </p>
      <dl className={styles.columns}>
        {listeners.map(({ protocol, port }) => (
          <div key={protocol}>
            <dt className="label">{t(`tracker.protocol.${protocol}`)}</dt>
            <dd>{`${host}:${port}`}</dd>
          </div>
        ))}
        <div className={styles.fullRow}>
          <dt className="label">{t('tracker.setup.traccar')}</dt>
          <dd>{osmandUrl}</dd>
        </div>
      </dl>
    </div>
  );
}

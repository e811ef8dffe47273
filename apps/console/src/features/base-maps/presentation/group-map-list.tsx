import { MapIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  EmptyState,
  QueryFallback,
} from '../../../core/components/empty-state';
import { t } from '../../../core/i18n/translate';
import { useAccount } from '../../account/presentation/account-context';
import { useGroupMapsQuery } from './base-map-queries';
import { GroupMapCard } from './group-map-card';
import { MapUpload } from './map-upload';

export function GroupMapList(): ReactNode {
  const query = useGroupMapsQuery();
  const { role, subscriptionActive } = useAccount();
  if (query.data === undefined) return <QueryFallback query={query} />;

  return (
    <>
      {query.data.length === 0 ? (
        <EmptyState
          icon={MapIcon}
          title={t('groupMaps.empty.title')}
          message={t('groupMaps.empty.message')}
        />
      ) : (
        <ul className="stack" aria-label={t('groupMaps.title')}>
          {query.data.map((groupMap) => (
            <GroupMapCard key={groupMap.id} groupMap={groupMap} />
          ))}
        </ul>
      )}
      {role === 'leader' && subscriptionActive && <MapUpload />}
    </>
  );
}

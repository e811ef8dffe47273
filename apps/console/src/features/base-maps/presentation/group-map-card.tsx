import { formatByteSize } from '@northing/formats';
import type { GroupMap } from '@northing/protocol';
import { ArrowDownUpIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { SwitchRow } from '../../../core/components/switch-row';
import { useCore, useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showBounds } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../account/presentation/account-context';
import { GROUP_MAPS_QUERY_KEY } from './base-map-queries';
import styles from './base-maps.module.css';

interface GroupMapProps {
  readonly groupMap: GroupMap;
}

export function GroupMapCard({ groupMap }: GroupMapProps): ReactNode {
  const map = useMap();
  const { settingsStore } = useCore();
  const { hiddenMapIds } = useSettings();
  const isLeader = useAccount().role === 'leader';
  const { id, name, minZoom, maxZoom, sizeBytes } = groupMap;

  function setShown(isShown: boolean): void {
    const otherIds = hiddenMapIds.filter((hiddenId) => hiddenId !== id);
    settingsStore.setState({
      hiddenMapIds: isShown ? otherIds : [...otherIds, id],
    });
  }

  return (
    <li className={styles.item}>
      <SwitchRow
        title={name}
        subtitle={t('offlineMaps.summary', {
          size: formatByteSize(sizeBytes),
          minZoom,
          maxZoom,
        })}
        isOn={!hiddenMapIds.includes(id)}
        onChange={setShown}
      />
      <div className="row">
        <Button
          variant="secondary"
          label={t('offlineMaps.show')}
          onClick={() => {
            setShown(true);
            showBounds(map, groupMap);
          }}
        />
        <span className="grow" />
        {isLeader && !groupMap.isRowOrderStated && (
          <FlipRowsButton groupMap={groupMap} />
        )}
        {isLeader && <DeleteMapButton groupMap={groupMap} />}
      </div>
    </li>
  );
}

function FlipRowsButton({ groupMap }: GroupMapProps): ReactNode {
  const map = useMap();
  const rowFlip = useApiMutation({
    call: (api) =>
      api.updateGroupMap(groupMap.id, {
        rowOrder: groupMap.rowOrder === 'xyz' ? 'tms' : 'xyz',
      }),
    queryKey: GROUP_MAPS_QUERY_KEY,
    onSuccess: (flippedMap) => showBounds(map, flippedMap),
  });

  return (
    <ConfirmedAction
      title={t('offlineMaps.flipRowsHint')}
      message={t('groupMaps.flipMessage')}
      confirmLabel={t('offlineMaps.flipRows')}
      onConfirm={rowFlip.mutate}
    >
      {(openDialog) => (
        <IconButton
          variant="secondary"
          icon={ArrowDownUpIcon}
          label={t('offlineMaps.flipRows')}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}

function DeleteMapButton({ groupMap: { id, name } }: GroupMapProps): ReactNode {
  const deletion = useApiMutation({
    call: (api) => api.deleteGroupMap(id),
    queryKey: GROUP_MAPS_QUERY_KEY,
  });

  return (
    <ConfirmedAction
      title={t('offlineMaps.deleteTitle', { name })}
      message={t('groupMaps.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deletion.mutate}
    >
      {(openDialog) => (
        <IconButton
          variant="danger"
          icon={Trash2Icon}
          label={t('offlineMaps.delete', { name })}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}

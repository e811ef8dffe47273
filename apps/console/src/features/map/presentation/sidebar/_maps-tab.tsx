import type { ReactNode } from 'react';

import { SwitchRow } from '../../../../core/components/switch-row';
import { useCore, useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { GroupMapList } from '../../../base-maps/presentation/group-map-list';
import { OnlineMapField } from '../../../base-maps/presentation/online-map-field';
import { MAX_HISTORY_ENTITY_COUNT } from '../../../team/presentation/position-history-layer';
import { useTeam } from '../../../team/presentation/team-context';
import styles from './sidebar.module.css';

export function MapsTab(): ReactNode {
  const { settingsStore } = useCore();
  const { showGrid, showPositionHistory } = useSettings();
  const isLargeGroup = useTeam().entities.length > MAX_HISTORY_ENTITY_COUNT;

  return (
    <div className={styles.maps}>
      <GroupMapList />
      <h2 className="label">{t('map.layers')}</h2>
      <SwitchRow
        title={t('layers.grid')}
        isOn={showGrid}
        onChange={(isOn) => settingsStore.setState({ showGrid: isOn })}
      />
      <SwitchRow
        title={t('layers.history')}
        subtitle={t(
          isLargeGroup ? 'layers.historyOfSelection' : 'layers.historyOfAll'
        )}
        isOn={showPositionHistory}
        onChange={(isOn) =>
          settingsStore.setState({ showPositionHistory: isOn })
        }
      />
      <OnlineMapField />
    </div>
  );
}

import { type ReactNode, useEffect } from 'react';
import { useOutlet } from 'react-router';

import { useCore, useSettings } from '../../../../core/core-context';
import { MapCanvas } from '../../../../core/map/map-canvas';
import { useShortcut } from '../../../../core/use-shortcut';
import { useUnloadWarning } from '../../../../core/use-unload-warning';
import { useAccount } from '../../../account/presentation/account-context';
import { BaseLayers } from '../../../base-maps/presentation/base-layers';
import { GridLayer } from '../../../base-maps/presentation/grid-layer';
import { useIsUploading } from '../../../base-maps/presentation/map-uploader-context';
import { useGroupSession } from '../../../group/presentation/group-context';
import { DraftLayer } from '../../../objects/presentation/draft-layer';
import {
  useHasUnsentChanges,
  useIsDrawing,
} from '../../../objects/presentation/editor-context';
import { EmergencyBanners } from '../../../objects/presentation/emergency-banners';
import { ObjectLayer } from '../../../objects/presentation/object-layer';
import { PositionHistoryLayer } from '../../../team/presentation/position-history-layer';
import { TeamProvider } from '../../../team/presentation/team-context';
import { TeamLayer } from '../../../team/presentation/team-layer';
import { MapPanels } from './_map-panels';
import { PageTitle } from './_page-title';
import styles from './map-screen.module.css';

/** The map under its panels. A management page covers it without closing it. */
export function MapScreen(): ReactNode {
  const session = useGroupSession();
  const { subscriptionActive } = useAccount();
  const { settingsStore } = useCore();
  const { showGrid } = useSettings();
  const page = useOutlet();
  const isUploading = useIsUploading();
  const hasUnsentChanges = useHasUnsentChanges();
  useUnloadWarning(isUploading || hasUnsentChanges);
  useShortcut('g', {
    run: () => settingsStore.setState({ showGrid: !showGrid }),
  });

  // Restarting skips the retry delay when a subscription begins.
  useEffect(() => {
    session.startSession();
    return () => session.stopSession();
  }, [session, subscriptionActive]);

  return (
    <main>
      <PageTitle />
      <MapCanvas isInert={page !== null} isDrawing={useIsDrawing()}>
        <TeamProvider>
          <BaseLayers />
          {showGrid && <GridLayer />}
          <ObjectLayer />
          <PositionHistoryLayer />
          <TeamLayer />
          <DraftLayer />
          <div className={styles.screen}>
            <EmergencyBanners />
            <div className={styles.content}>
              <MapPanels isInert={page !== null} />
              {page}
            </div>
          </div>
        </TeamProvider>
      </MapCanvas>
    </main>
  );
}

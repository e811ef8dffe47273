import { sizes } from '@northing/design';
import { CrosshairIcon } from 'lucide-react';
import { type ReactNode, useCallback, useState } from 'react';

import { useMap } from '../../../../core/map/map-context';
import { useAccount } from '../../../account/presentation/account-context';
import { Attribution } from '../../../base-maps/presentation/attribution';
import { DropTarget } from '../../../exchange/presentation/drop-target';
import {
  ImportDialog,
  type ImportInput,
} from '../../../exchange/presentation/import-dialog';
import { DrawingHint } from '../../../objects/presentation/drawing-hint';
import { useEditorState } from '../../../objects/presentation/editor-context';
import { EditorPanel } from '../../../objects/presentation/editor-panel';
import { Toolbar } from '../../../objects/presentation/toolbar';
import { usePlayback } from '../../../replay/presentation/replay-context';
import { ReplayControls } from '../../../replay/presentation/replay-controls';
import { ReplayPlayer } from '../../../replay/presentation/replay-player';
import { EntityDetails } from '../../../team/presentation/entity-details';
import { Sidebar } from '../sidebar';
import { CameraButtons } from './_camera-buttons';
import { CursorReadout } from './_cursor-readout';
import { ScaleBar } from './_scale-bar';
import styles from './map-screen.module.css';

export function MapPanels({
  isInert,
}: {
  readonly isInert: boolean;
}): ReactNode {
  const { subscriptionActive } = useAccount();
  const isEditing = useEditorState(({ draft }) => draft !== null);
  const [importInput, setImportInput] = useState<ImportInput | null>(null);

  return (
    <div className={styles.panels} inert={isInert}>
      <FreeArea />
      <div className={styles.tools}>{subscriptionActive && <Toolbar />}</div>
      <div className={styles.notices}>
        <DrawingHint />
        <ReplayNotice />
      </div>
      <div className={styles.details}>
        {isEditing ? <EditorPanel /> : <EntityDetails />}
      </div>
      <div className={styles.legend}>
        <CameraButtons />
        <ScaleBar />
        <Attribution />
      </div>
      <div className={styles.bar}>
        <ReplayControls />
        <CursorReadout />
      </div>
      {/* Last, so that the Tab key need not pass a long list to get elsewhere. */}
      <div className={styles.sidebar}>
        <Sidebar onImport={() => setImportInput('')} />
      </div>
      {subscriptionActive && !isInert && (
        <DropTarget onInput={setImportInput} />
      )}
      {importInput !== null && (
        <ImportDialog input={importInput} onChange={setImportInput} />
      )}
    </div>
  );
}

function ReplayNotice(): ReactNode {
  const playback = usePlayback();
  return playback && <ReplayPlayer playback={playback} />;
}

/** The part of the map that no panel covers. The camera centres on it. */
function FreeArea(): ReactNode {
  const map = useMap();

  const observeArea = useCallback(
    (area: HTMLDivElement) => {
      function updatePadding(): void {
        const { top, left, right, bottom } = area.getBoundingClientRect();
        map.setPadding({
          top,
          left,
          right: Math.max(0, innerWidth - right),
          bottom: Math.max(0, innerHeight - bottom),
        });
      }
      updatePadding();
      const observer = new ResizeObserver(updatePadding);
      observer.observe(area);
      return () => observer.disconnect();
    },
    [map]
  );

  return (
    <div ref={observeArea} className={styles.freeArea}>
      <CrosshairIcon size={sizes.largeIcon} />
    </div>
  );
}

import type { ReactNode } from 'react';

import { Menu } from '@/features/menu/presentation/menu';

import { useMapFeature } from '../map-context';
import { useActiveSheet } from '../use-active-sheet';
import { LayersSheet } from './_layers-sheet';
import { ObjectEditor } from './_object-editor';
import { RoutePlanner } from './_route-planner';

export function MapOverlays(): ReactNode {
  const { setOverlay } = useMapFeature();
  const activeSheet = useActiveSheet();
  const closeOverlay = (): void => setOverlay(null);

  switch (activeSheet) {
    case 'menu':
      return <Menu onClose={closeOverlay} />;
    case 'layers':
      return <LayersSheet onClose={closeOverlay} />;
    case 'object-editor':
      return <ObjectEditor />;
    case 'route-planner':
      return <RoutePlanner />;
    case null:
      return null;
  }
}

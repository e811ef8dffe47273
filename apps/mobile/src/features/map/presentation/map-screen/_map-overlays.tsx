import type { ReactNode } from 'react';

import { Menu } from '@/features/menu/presentation/menu';

import { useMapFeature, useMapScreenState } from '../map-context';
import { LayersSheet } from './_layers-sheet';

export function MapOverlays(): ReactNode {
  const { setOverlay } = useMapFeature();
  const overlay = useMapScreenState((state) => state.overlay);
  const closeOverlay = (): void => setOverlay(null);

  switch (overlay) {
    case 'menu':
      return <Menu onClose={closeOverlay} />;
    case 'layers':
      return <LayersSheet onClose={closeOverlay} />;
    case null:
      return null;
  }
}

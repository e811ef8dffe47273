import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetting } from '@/features/settings/presentation/settings-context';

import { sortMenuItems } from '../domain/menu-order';
import { MenuDrawer } from './menu-drawer';
import { MenuGrid } from './menu-grid';
import { useMenuItems } from './use-menu-items';

const MENU_LAYOUTS = { drawer: MenuDrawer, grid: MenuGrid };

/** Covers the map while it is mounted. */
export function Menu({ onClose }: { readonly onClose: () => void }): ReactNode {
  const Layout = MENU_LAYOUTS[useSetting('menuStyle')];
  const items = sortMenuItems(useMenuItems(), useSetting('menuOrder'));

  return (
    <Layout
      items={items}
      onClose={onClose}
      onSelect={({ id }) => {
        onClose();
        router.navigate(`/${id}`);
      }}
    />
  );
}

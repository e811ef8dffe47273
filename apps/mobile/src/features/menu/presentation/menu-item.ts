import type { LucideIcon } from 'lucide-react-native';

export interface MenuItem {
  /** The route's path without its leading slash. */
  readonly id: string;
  readonly icon: LucideIcon;
  readonly title: string;
  readonly status: string;
}

export interface MenuLayoutProps {
  readonly items: readonly MenuItem[];
  readonly onSelect: (item: MenuItem) => void;
  readonly onClose: () => void;
}

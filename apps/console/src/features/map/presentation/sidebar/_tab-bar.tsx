import { MapIcon, MapPinIcon, UsersIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../../../../core/components/button';
import { t } from '../../../../core/i18n/translate';
import styles from './sidebar.module.css';

const TABS = [
  { name: 'team', icon: UsersIcon },
  { name: 'objects', icon: MapPinIcon },
  { name: 'maps', icon: MapIcon },
] as const;
export type TabName = (typeof TABS)[number]['name'];

interface TabBarProps {
  readonly activeName: TabName | null;
  readonly onSelect: (name: TabName) => void;
}

export function TabBar({ activeName, onSelect }: TabBarProps): ReactNode {
  return (
    <div className={styles.tabs}>
      {TABS.map(({ name, icon }) => (
        <Button
          key={name}
          variant="toggle"
          icon={icon}
          label={t(`sidebar.${name}`)}
          aria-pressed={name === activeName}
          onClick={() => onSelect(name)}
        />
      ))}
    </div>
  );
}

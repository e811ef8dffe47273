import {
  FileUpIcon,
  MapIcon,
  MapPinIcon,
  SettingsIcon,
  UsersIcon,
} from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import { Button } from '../../../../core/components/button';
import { useCore } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useShortcut } from '../../../../core/use-shortcut';
import { useAccount } from '../../../account/presentation/account-context';
import { ExportButton } from '../../../exchange/presentation/export-button';
import {
  ConnectionChip,
  ConnectionNotice,
} from '../../../group/presentation/connection-status';
import { ObjectList } from '../../../objects/presentation/object-list';
import { TeamList } from '../../../team/presentation/team-list';
import { MapsTab } from './_maps-tab';
import { SearchField } from './_search-field';
import { SearchResults } from './_search-results';
import { ShortcutsButton } from './_shortcuts-button';
import styles from './sidebar.module.css';

const TABS = [
  { name: 'team', icon: UsersIcon },
  { name: 'objects', icon: MapPinIcon },
  { name: 'maps', icon: MapIcon },
] as const;

export function Sidebar({
  onImport,
}: {
  readonly onImport: () => void;
}): ReactNode {
  const { settingsStore } = useCore();
  const { group, subscriptionActive } = useAccount();
  const navigate = useNavigate();
  const [tabName, setTabName] = useState<(typeof TABS)[number]['name']>('team');
  const [searchText, setSearchText] = useState('');
  const shownTabName = searchText.trim() ? null : tabName;
  useShortcut('g', {
    run: () =>
      settingsStore.setState(({ showGrid }) => ({ showGrid: !showGrid })),
  });

  return (
    <section className={styles.sidebar} aria-label={group.name}>
      <div className={styles.header}>
        <div className="row">
          <h1 className="grow">{group.name}</h1>
          <ConnectionChip />
        </div>
        <ConnectionNotice />
        <SearchField text={searchText} onChange={setSearchText} />
        <div className={styles.tabs}>
          {TABS.map(({ name, icon }) => (
            <Button
              key={name}
              variant="toggle"
              icon={icon}
              label={t(`sidebar.${name}`)}
              aria-pressed={name === shownTabName}
              onClick={() => {
                setTabName(name);
                setSearchText('');
              }}
            />
          ))}
        </div>
        {shownTabName === 'objects' && (
          <div className={styles.actions}>
            <Button
              variant="secondary"
              icon={FileUpIcon}
              label={t('import.title')}
              disabled={!subscriptionActive}
              onClick={onImport}
            />
            <ExportButton />
          </div>
        )}
      </div>
      <div className={styles.body}>
        {shownTabName === null && <SearchResults text={searchText} />}
        {shownTabName === 'team' && <TeamList />}
        {shownTabName === 'objects' && <ObjectList />}
        {shownTabName === 'maps' && <MapsTab />}
      </div>
      <div className={styles.footer}>
        <Button
          variant="toggle"
          icon={SettingsIcon}
          label={t('manage.title')}
          onClick={() => void navigate('/manage/members')}
        />
        <ShortcutsButton />
      </div>
    </section>
  );
}

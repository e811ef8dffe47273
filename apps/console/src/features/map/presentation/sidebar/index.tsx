import {
  ChevronDownIcon,
  ChevronUpIcon,
  FileUpIcon,
  SettingsIcon,
} from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import { Button, IconButton } from '../../../../core/components/button';
import { t } from '../../../../core/i18n/translate';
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
import { TabBar, type TabName } from './_tab-bar';
import styles from './sidebar.module.css';

interface SidebarProps {
  readonly onImport: () => void;
}

export function Sidebar({ onImport }: SidebarProps): ReactNode {
  const { group } = useAccount();
  const navigate = useNavigate();
  const [tabName, setTabName] = useState<TabName>('team');
  const [searchText, setSearchText] = useState('');
  const [isCollapsed, setIsCollapsed] = useState(false);
  const activeTabName = searchText.trim() ? null : tabName;
  const manageButtonProps = {
    icon: SettingsIcon,
    label: t('manage.title'),
    onClick: () => void navigate('/manage/members'),
  };

  function selectTab(name: TabName): void {
    setTabName(name);
    setSearchText('');
  }

  return (
    <section
      className={styles.sidebar}
      aria-label={group.name}
      data-collapsed={isCollapsed}
    >
      <div className={styles.header}>
        <h1 className="grow truncated" title={group.name}>
          {group.name}
        </h1>
        <ConnectionChip />
        <span className={styles.compactOnly}>
          <IconButton {...manageButtonProps} />
        </span>
        <span className={styles.phoneOnly}>
          <IconButton
            icon={isCollapsed ? ChevronUpIcon : ChevronDownIcon}
            label={t(isCollapsed ? 'sidebar.expand' : 'sidebar.collapse')}
            onClick={() => setIsCollapsed(!isCollapsed)}
          />
        </span>
      </div>
      <div className={styles.controls}>
        <ConnectionNotice />
        <SearchField text={searchText} onChange={setSearchText} />
        <TabBar activeName={activeTabName} onSelect={selectTab} />
        {activeTabName === 'objects' && <ExchangeButtons onImport={onImport} />}
      </div>
      <div className={styles.body}>
        {activeTabName === null && <SearchResults text={searchText} />}
        {activeTabName === 'team' && <TeamList />}
        {activeTabName === 'objects' && <ObjectList />}
        {activeTabName === 'maps' && <MapsTab />}
      </div>
      <div className={styles.footer}>
        <Button {...manageButtonProps} variant="toggle" />
        <ShortcutsButton />
      </div>
    </section>
  );
}

function ExchangeButtons({ onImport }: SidebarProps): ReactNode {
  const { subscriptionActive } = useAccount();
  return (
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
  );
}

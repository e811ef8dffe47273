import { sizes } from '@northing/design';
import {
  ArrowLeftIcon,
  CircleUserIcon,
  QrCodeIcon,
  RadioIcon,
  ReceiptTextIcon,
  UsersIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Navigate, NavLink, useParams } from 'react-router';

import { t } from '../../../../core/i18n/translate';
import { useAccount } from '../../../account/presentation/account-context';
import { AccountPage } from './_account-page';
import { InvitePage } from './_invite-page';
import { MembersPage } from './_members-page';
import { SubscriptionPage } from './_subscription-page';
import { TrackersPage } from './_trackers-page';
import styles from './manage-screen.module.css';

const PAGES = [
  { name: 'members', icon: UsersIcon, Page: MembersPage },
  { name: 'invite', icon: QrCodeIcon, Page: InvitePage },
  { name: 'trackers', icon: RadioIcon, Page: TrackersPage },
  { name: 'subscription', icon: ReceiptTextIcon, Page: SubscriptionPage },
  { name: 'account', icon: CircleUserIcon, Page: AccountPage },
] as const;

export function ManageScreen(): ReactNode {
  const { pageName } = useParams();
  const { group } = useAccount();
  const page = PAGES.find(({ name }) => name === pageName);
  if (page === undefined) return <Navigate to="/manage/members" replace />;

  return (
    <div className={styles.screen}>
      <nav className={styles.navigation} aria-label={t('manage.title')}>
        <h1>{group.name}</h1>
        <Link ref={focusElement} to="/">
          <ArrowLeftIcon size={sizes.icon} />
          {t('manage.backToMap')}
        </Link>
        <hr />
        {PAGES.map(({ name, icon: Icon }) => (
          <NavLink key={name} to={`/manage/${name}`}>
            <Icon size={sizes.icon} />
            {t(`manage.${name}`)}
          </NavLink>
        ))}
      </nav>
      <section className={styles.page} aria-label={t(`manage.${page.name}`)}>
        <h2>{t(`manage.${page.name}`)}</h2>
        <page.Page />
      </section>
    </div>
  );
}

/** The control that opened this screen is inert now, and has lost the focus. */
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

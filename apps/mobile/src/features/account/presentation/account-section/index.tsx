import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';

import type { Session } from '../../domain/session';
import { ServerRow } from '../server-row';
import { DisplayNameRow } from './_display-name-row';
import { SignOutButton } from './_sign-out-button';

export function AccountSection({
  session,
}: {
  readonly session: Session;
}): ReactNode {
  return (
    <>
      <SectionLabel text={t('account.title')} />
      <Card>
        <DisplayNameRow name={session.account.name} />
        <Divider />
        <ListRow
          leading={<IconBadge icon={Mail} />}
          title={session.account.email}
          subtitle={t('account.email')}
        />
        <Divider />
        <ServerRow baseUrl={session.baseUrl} />
      </Card>
      <SignOutButton />
    </>
  );
}

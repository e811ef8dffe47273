import { type ReactNode, useState } from 'react';

import { Card } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';

import { useAccountState } from '../account-context';
import { CredentialForms } from '../credential-forms';
import { ServerRow } from '../server-row';
import { AddressForm } from './_address-form';

/** The choice of server, then sign-in by e-mail code. */
export function SignInSection(): ReactNode {
  const serverUrl = useAccountState((state) => state.serverUrl);
  const [isEditingAddress, setIsEditingAddress] = useState(false);

  return (
    <>
      <SectionLabel text={t('account.server')} />
      {serverUrl === null || isEditingAddress ? (
        <AddressForm onDone={() => setIsEditingAddress(false)} />
      ) : (
        <Card>
          <ServerRow
            baseUrl={serverUrl}
            onPress={() => setIsEditingAddress(true)}
          />
        </Card>
      )}
      {serverUrl !== null && (
        <>
          <SectionLabel text={t('account.signIn')} />
          <CredentialForms baseUrl={serverUrl} />
        </>
      )}
    </>
  );
}

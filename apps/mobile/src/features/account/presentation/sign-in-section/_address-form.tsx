import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { useAccountFeature, useAccountState } from '../account-context';

export function AddressForm({
  onDone,
}: {
  readonly onDone: () => void;
}): ReactNode {
  const { selectServer, defaultServerUrl } = useAccountFeature();
  const serverUrl = useAccountState((state) => state.serverUrl);
  const selection = useResultMutation({ run: selectServer, onSuccess: onDone });

  return (
    <Card isPadded>
      <SingleFieldForm
        field={{
          label: t('account.serverAddress'),
          placeholder: t('account.serverAddressPlaceholder'),
          hint: t('account.serverAddressHint'),
          inputMode: 'url',
          autoCapitalize: 'none',
        }}
        initialText={serverUrl === defaultServerUrl ? '' : (serverUrl ?? '')}
        submitLabel={t('account.useServer')}
        submit={selectServer}
        onSuccess={onDone}
      />
      {defaultServerUrl !== null && (
        <Button
          variant="plain"
          label={t('account.useDefaultServer')}
          onPress={() => selection.submit(defaultServerUrl)}
        />
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { t } from '@/core/i18n/translate';

import { useAccountFeature } from './account-context';

interface DisplayNameFormProps {
  readonly initialName: string;
  readonly cancelLabel: string;
  /** Called after saving and after cancelling. */
  readonly onDone: () => void;
}

export function DisplayNameForm({
  initialName,
  cancelLabel,
  onDone,
}: DisplayNameFormProps): ReactNode {
  const { renameAccount } = useAccountFeature();

  return (
    <Card isPadded>
      <SingleFieldForm
        field={{
          label: t('account.displayName'),
          hint: t('account.displayNameHint'),
          autoCapitalize: 'words',
          autoComplete: 'name',
          autoFocus: true,
        }}
        initialText={initialName}
        submitLabel={t('common.save')}
        submit={renameAccount}
        onSuccess={onDone}
      />
      <Button variant="plain" label={cancelLabel} onPress={onDone} />
    </Card>
  );
}

import { nameSchema } from '@northing/protocol';
import type { ReactNode } from 'react';

import { SingleFieldForm } from '../../../core/components/single-field-form';
import { t } from '../../../core/i18n/translate';

interface DisplayNameFormProps {
  readonly name: string;
  readonly onSaved: () => void;
}

export function DisplayNameForm({
  name,
  onSaved,
}: DisplayNameFormProps): ReactNode {
  return (
    <SingleFieldForm
      variant="secondary"
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      initialText={name}
      schema={nameSchema}
      formatError={t('account.error.invalidName')}
      submitLabel={t('common.save')}
      call={(api, newName) => api.renameAccount(newName)}
      onSuccess={onSaved}
    />
  );
}

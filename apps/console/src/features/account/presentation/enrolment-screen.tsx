import { parseInviteLink } from '@northing/client';
import { type Account, inviteCodeSchema, nameSchema } from '@northing/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { CardScreen } from '../../../core/components/card-screen';
import { SingleFieldForm } from '../../../core/components/single-field-form';
import { t } from '../../../core/i18n/translate';
import { SignOutButton } from './sign-out-button';

/** Accepts the code alone, or a message with an invite link. */
const inviteTextSchema = z
  .string()
  .overwrite((text) => parseInviteLink(text).unwrapOr({ code: text }).code)
  .pipe(inviteCodeSchema);

export function EnrolmentScreen({
  account,
}: {
  readonly account: Account;
}): ReactNode {
  return (
    <CardScreen
      title={t('group.joinTitle')}
      message={t('signIn.signedInAs', { email: account.email })}
    >
      <SingleFieldForm
        autoFocus
        label={t('group.inviteCode')}
        hint={t('group.inviteCodeHint')}
        schema={inviteTextSchema}
        formatError={t('group.error.inviteFormat')}
        submitLabel={t('group.join')}
        call={(api, code) => api.joinGroup(code)}
      />
      <h2>{t('group.createTitle')}</h2>
      <SingleFieldForm
        variant="secondary"
        label={t('group.name')}
        schema={nameSchema}
        formatError={t('account.error.invalidName')}
        submitLabel={t('group.create')}
        call={(api, name) => api.createGroup(name)}
      />
      <SignOutButton />
    </CardScreen>
  );
}

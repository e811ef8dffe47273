import { parseInviteLink } from '@northing/client';
import { type Account, inviteCodeSchema, nameSchema } from '@northing/protocol';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Button } from '../../../core/components/button';
import { CardScreen } from '../../../core/components/card-screen';
import { Dialog } from '../../../core/components/dialog';
import { SingleFieldForm } from '../../../core/components/single-field-form';
import { t } from '../../../core/i18n/translate';
import { DeleteAccountButton } from './delete-account-button';
import { DisplayNameForm } from './display-name-form';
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
      <DisplayNameRow name={account.name} />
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
      <div className="row wrapped">
        <SignOutButton userId={account.userId} />
        <span className="grow" />
        <DeleteAccountButton userId={account.userId} email={account.email} />
      </div>
    </CardScreen>
  );
}

/** A new account is named after its e-mail address. */
function DisplayNameRow({ name }: { readonly name: string }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = (): void => setIsEditing(false);

  return (
    <div className="row">
      <p className="grow secondary">{t('profile.visibleName', { name })}</p>
      <Button
        variant="secondary"
        label={t('profile.changeName')}
        onClick={() => setIsEditing(true)}
      />
      {isEditing && (
        <Dialog title={t('profile.changeName')} onClose={closeDialog}>
          <DisplayNameForm name={name} onSaved={closeDialog} />
        </Dialog>
      )}
    </div>
  );
}

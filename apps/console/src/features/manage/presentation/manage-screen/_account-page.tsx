import { COORDINATE_FORMATS, UNIT_SYSTEMS } from '@northing/geo';
import { nameSchema } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Button } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { SelectField } from '../../../../core/components/fields';
import { SingleFieldForm } from '../../../../core/components/single-field-form';
import { useCore, useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { THEME_CHOICES } from '../../../../core/settings-store';
import { useAccount } from '../../../account/presentation/account-context';
import { SignOutButton } from '../../../account/presentation/sign-out-button';
import styles from './manage-screen.module.css';

export function AccountPage(): ReactNode {
  const { toasts } = useCore();
  const { userId, email, name, group } = useAccount();
  const departure = useApiMutation({
    call: (api) => api.removeMember(userId),
    // Loading the page again erases the group's data from memory.
    onSuccess: () => location.assign('/'),
  });

  return (
    <>
      <div className="card">
        <SingleFieldForm
          variant="secondary"
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          initialText={name}
          schema={nameSchema}
          formatError={t('account.error.invalidName')}
          submitLabel={t('common.save')}
          call={(api, newName) => api.renameAccount(newName)}
          onSuccess={() => toasts.showMessage(t('profile.nameSaved'))}
        />
      </div>
      <DisplaySettings />
      <div className="card row">
        <p className="grow secondary">{t('signIn.signedInAs', { email })}</p>
        <ConfirmedAction
          title={t('group.leaveTitle', { name: group.name })}
          message={t('profile.leaveMessage')}
          confirmLabel={t('group.leaveConfirm')}
          onConfirm={departure.mutate}
        >
          {(openDialog) => (
            <Button
              variant="plain"
              label={t('group.leave')}
              onClick={openDialog}
            />
          )}
        </ConfirmedAction>
        <SignOutButton />
      </div>
    </>
  );
}

function DisplaySettings(): ReactNode {
  const { settingsStore } = useCore();
  const settings = useSettings();

  return (
    <div className="card stack">
      <h3>{t('display.title')}</h3>
      <div className={styles.columns}>
        <SelectField
          label={t('settings.coordFormat')}
          value={settings.coordFormat}
          options={COORDINATE_FORMATS}
          getLabel={(option) => t(`settings.coordFormat.${option}`)}
          onChange={(coordFormat) => settingsStore.setState({ coordFormat })}
        />
        <SelectField
          label={t('settings.units')}
          value={settings.units}
          options={UNIT_SYSTEMS}
          getLabel={(option) => t(`settings.units.${option}`)}
          onChange={(units) => settingsStore.setState({ units })}
        />
        <SelectField
          label={t('settings.theme')}
          value={settings.theme}
          options={THEME_CHOICES}
          getLabel={(option) => t(`settings.theme.${option}`)}
          onChange={(theme) => settingsStore.setState({ theme })}
        />
      </div>
    </div>
  );
}

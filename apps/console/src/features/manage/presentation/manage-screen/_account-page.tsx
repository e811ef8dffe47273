import { COORDINATE_FORMATS, UNIT_SYSTEMS } from '@northing/geo';
import type { ReactNode } from 'react';

import { Button } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { SelectField } from '../../../../core/components/fields';
import { useCore, useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { THEME_CHOICES } from '../../../../core/settings-store';
import { useAccount } from '../../../account/presentation/account-context';
import { DeleteAccountButton } from '../../../account/presentation/delete-account-button';
import { DisplayNameForm } from '../../../account/presentation/display-name-form';
import { SignOutButton } from '../../../account/presentation/sign-out-button';
import { useConsoleReset } from '../../../account/presentation/use-console-reset';
import { useHasUnsentChanges } from '../../../objects/presentation/editor-context';
import styles from './manage-screen.module.css';

export function AccountPage(): ReactNode {
  const { toasts } = useCore();
  const { userId, email, name } = useAccount();
  const hasUnsentChanges = useHasUnsentChanges();

  return (
    <>
      <div className="card">
        <DisplayNameForm
          name={name}
          onSaved={() => toasts.showMessage(t('profile.nameSaved'))}
        />
      </div>
      <DisplaySettings />
      <div className={styles.actionCard}>
        <p className="secondary">{t('signIn.signedInAs', { email })}</p>
        <SignOutButton userId={userId} hasUnsentChanges={hasUnsentChanges} />
        <LeaveGroupButton />
        <DeleteAccountButton userId={userId} email={email} />
      </div>
    </>
  );
}

function LeaveGroupButton(): ReactNode {
  const { userId, group } = useAccount();
  const { mutate, isPending } = useApiMutation({
    call: (api) => api.removeMember(userId),
    onSuccess: useConsoleReset(userId),
  });

  return (
    <ConfirmedAction
      title={t('group.leaveTitle', { name: group.name })}
      message={t('profile.leaveMessage')}
      confirmLabel={t('group.leaveConfirm')}
      onConfirm={mutate}
    >
      {(openDialog) => (
        <Button
          variant="plain"
          label={t('group.leave')}
          isPending={isPending}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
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

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/create-services';
import { selectAccount } from '@/features/account/domain/session';

import { TEST_LOGINS } from '../../demo/demo-group';
import { confirmPayments, setLicence, signInTestUser } from '../demo-actions';
import { resetPreview } from '../reset-preview';
import { simulatorStore } from '../simulator-store';
import { OptionGroup } from './_option-group';
import { RangeFinderControls } from './_range-finder-controls';

export function ControlPanel({
  services,
}: {
  readonly services: Services;
}): ReactNode {
  const { toasts } = services.core;
  const simulator = useStore(simulatorStore);
  const account = useStore(services.account.store, selectAccount);
  const { full: isFull } = useStore(services.licence.store);
  const { theme } = useStore(services.settings.store);

  return (
    <details className="control-panel" open={innerWidth > innerHeight}>
      <summary>Control panel</summary>
      <fieldset>
        <legend>Test login</legend>
        {Object.entries(TEST_LOGINS).map(([role, { email, name }]) => (
          <button
            key={role}
            aria-pressed={account?.email === email}
            onClick={() => toasts.reportFailure(signInTestUser(email))}
          >
            {name} ({role})
          </button>
        ))}
      </fieldset>
      <OptionGroup
        legend="Licence"
        values={['free', 'full']}
        selectedValue={isFull ? 'full' : 'free'}
        onChange={(tier) => setLicence(tier === 'full')}
      />
      <fieldset>
        <legend>Orders</legend>
        <button onClick={() => toasts.reportFailure(confirmPayments())}>
          Confirm payments
        </button>
      </fieldset>
      <OptionGroup
        legend="GPS"
        values={['walking', 'standing', 'inaccurate', 'no-fix']}
        selectedValue={simulator.gps}
        onChange={(gps) => simulatorStore.setState({ gps })}
      />
      <OptionGroup
        legend="Location permission"
        values={[
          'granted',
          'approximate',
          'undetermined',
          'denied',
          'services-off',
        ]}
        selectedValue={simulator.access}
        onChange={(access) => {
          simulatorStore.setState({ access });
          toasts.reportFailure(services.location.refreshAccess());
        }}
      />
      <OptionGroup
        legend="Network"
        values={['online', 'silent', 'offline']}
        selectedValue={simulator.network}
        onChange={(network) => simulatorStore.setState({ network })}
      />
      <OptionGroup
        legend="SMS and e-mail apps"
        values={['installed', 'missing']}
        selectedValue={simulator.messagingApps}
        onChange={(messagingApps) => simulatorStore.setState({ messagingApps })}
      />
      <RangeFinderControls />
      <OptionGroup
        legend="Theme"
        values={['system', 'light', 'dark', 'night']}
        selectedValue={theme}
        onChange={(value) =>
          toasts.reportFailure(
            services.settings.updateSettings({ theme: value })
          )
        }
      />
      <fieldset>
        <legend>Erase and restart as</legend>
        <button onClick={() => resetPreview('fresh-install')}>
          Fresh install
        </button>
        <button onClick={() => resetPreview('demo')}>Demo</button>
      </fieldset>
    </details>
  );
}

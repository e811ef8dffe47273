import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import { CoreContext } from '@/core/core-context';
import { createToasts } from '@/core/toasts/toasts';

import { PrivacyPolicyLink } from './_privacy-policy-link';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

function renderLink(privacyPolicyUrl) {
  Constants.expoConfig.extra = { privacyPolicyUrl };
  render(
    <CoreContext value={{ toasts: createToasts() }}>
      <PrivacyPolicyLink />
    </CoreContext>
  );
}

it('opens the policy of the build', () => {
  renderLink('https://northing.test/privacy');

  fireEvent.press(screen.getByRole('button', { name: 'Privacy policy' }));

  expect(openURL).toHaveBeenCalledWith('https://northing.test/privacy');
});

it('is absent from a build without a policy', () => {
  renderLink(undefined);

  expect(screen.queryByRole('button')).toBeNull();
});

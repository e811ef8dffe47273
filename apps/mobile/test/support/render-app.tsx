import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';

import { AppProviders } from '@/app-providers';
import { createServices } from '@/create-services';
import { createGoogleMapEngine } from '@/features/map/data/google-map-engine';

import { buildFix } from './builders';

/** Starts the app on `device` at `path`, and turns fake timers on. */
export async function renderApp(device, path = '/') {
  jest.useFakeTimers({ now: Date.now() });
  const services = await createServices({
    mapEngine: createGoogleMapEngine({ hasMapKey: true }),
    ...device,
  });
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await runAction(() =>
    screen
      .queryByTestId('MapView', { includeHiddenElements: true })
      ?.props.onMapReady()
  );
  return services;
}

/** Ends the app without any cleanup, and starts it again. */
export async function restartApp(device, path) {
  await runAction(() => screen.unmount());
  jest.clearAllTimers();
  return renderApp(device, path);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, and waits for the work and the renders that it causes. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime(1);
}

export function emitFix(device, overrides) {
  return runAction(() => device.locationProvider.emitFix(buildFix(overrides)));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(1);
}

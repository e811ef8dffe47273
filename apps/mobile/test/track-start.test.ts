import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { pressControl, renderApp, runAction } from './support/render-app';
import { createTestDevice } from './support/test-device';
import { readStoredTracks } from './support/track-fixtures';

let device;
let services;

describe('acceptance check 11: recording with location denied', () => {
  beforeEach(async () => {
    device = await createTestDevice();
    device.locationProvider.access = 'denied';
    await renderApp(device);
    await pressControl('Record track');
  });

  it('shows the explanation', () => {
    expect(screen.getByText('Recording needs your location')).toBeOnTheScreen();
  });

  it('creates no track', async () => {
    expect(await readStoredTracks(device)).toEqual([]);
  });

  it('opens the settings from the explanation', async () => {
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();

    await runAction(() =>
      fireEvent.press(
        screen.getAllByRole('button', { name: 'Open settings' }).at(-1)
      )
    );

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('starting', () => {
  beforeEach(async () => {
    device = await createTestDevice();
    services = await renderApp(device);
  });

  it('asks for an undetermined permission and then records', async () => {
    device.locationProvider.access = 'undetermined';
    await pressControl('Record track');

    await runAction(() =>
      fireEvent.press(
        screen.getAllByRole('button', { name: 'Continue' }).at(-1)
      )
    );

    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  it('creates one track on a double tap', async () => {
    const { recorder } = services.tracks;

    await runAction(() =>
      Promise.all([recorder.startRecording(), recorder.startRecording()])
    );

    expect(await readStoredTracks(device)).toHaveLength(1);
  });

  it('is refused when the location task cannot start', async () => {
    jest
      .spyOn(device.locationProvider, 'startBackgroundUpdates')
      .mockRejectedValue(new Error('context lost'));

    await pressControl('Record track');

    expect(screen.getByText(/^Could not start the GPS/)).toBeOnTheScreen();
    expect(await readStoredTracks(device)).toEqual([]);
  });
});

import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  enterText,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { createSignedInDevice } from './support/render-live-app';
import { previewText, storeItems, TRIP_GPX } from './support/sharing-actions';
import { createTestDevice } from './support/test-device';

async function openWithTrip(path) {
  const services = await renderApp(await createTestDevice(), path);
  await runAction(() => storeItems(services, TRIP_GPX));
  return services;
}

it('opens the picker from the objects list', async () => {
  await openWithTrip('/objects');

  await pressControl('Share');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

it('shares an object from the editor with its latest changes', async () => {
  await openWithTrip('/objects');
  await pressControl('Edit Hut');
  await enterText('Name', 'Cabin');

  await pressControl('Save and share');

  expect(screen.getByText(/^T1\|point\|Cabin\|/)).toBeVisible();
});

it('shares a route from the routes list', async () => {
  await openWithTrip('/routes');

  await pressControl('Share Ascent');

  expect(screen.getByText(/T1\|line\|Ascent\|route\|/)).toBeVisible();
});

it('shares a track from its screen', async () => {
  await openWithTrip('/tracks');
  await pressControl(/^Walk/);

  await pressControl('Share');

  expect(screen.getByText(/T1\|line\|Walk\|track\|/)).toBeVisible();
});

it('passes the position of a message to the relay screen of a group member', async () => {
  await renderApp(await createSignedInDevice(), '/import');
  await previewText('T1|position|Alex|2027-01-01T10:00:00Z|59.91273,10.74609');
  const navigate = jest.spyOn(router, 'navigate');

  await pressControl('Show to my group');

  expect(navigate).toHaveBeenCalledWith({
    pathname: '/relay-position',
    params: {
      name: 'Alex',
      lat: 59.91273,
      lon: 10.74609,
      at: '2027-01-01T10:00:00Z',
    },
  });
});

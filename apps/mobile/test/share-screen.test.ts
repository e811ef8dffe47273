import { parseShareText } from '@northing/formats';
import { screen } from 'expo-router/testing-library';

import { listObjects } from './support/object-actions';
import {
  advanceTime,
  emitFix,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import {
  buildPointLines,
  CAMP_LINE,
  storeItems,
  TRIP_GPX,
} from './support/sharing-actions';
import { createTestDevice } from './support/test-device';

let device;
let services;

async function openPicker(text) {
  device = await createTestDevice();
  services = await renderApp(device, '/share');
  await runAction(() => storeItems(services, text));
}

async function selectAll() {
  await pressControl('Select all');
  await pressControl('Next');
}

async function shareAll(text) {
  await openPicker(text);
  await selectAll();
}

const listMessageTexts = () => device.composedMessages.map(({ text }) => text);

describe('acceptance check 4: three points shared by SMS', () => {
  it('opens the composer with three T1 lines', async () => {
    device = await createTestDevice();
    services = await renderApp(device);
    await runAction(() => storeItems(services, buildPointLines(4)));
    await pressControl('Menu');
    await pressControl(/^Share/);

    await pressControl(/^Post 1/, 'checkbox');
    await pressControl(/^Post 2/, 'checkbox');
    await pressControl(/^Post 3/, 'checkbox');
    await pressControl('Next');
    await pressControl('Open SMS');

    expect(device.composedMessages).toEqual([
      { target: 'sms', text: buildPointLines(3) },
    ]);
  });
});

describe('the picker', () => {
  it('says what to do when there is nothing to share', async () => {
    await renderApp(await createTestDevice(), '/share');

    expect(screen.getByText('Nothing to share yet')).toBeVisible();
  });

  it('selects only the matches of a search', async () => {
    await openPicker(`${buildPointLines(2)}\n${CAMP_LINE}`);

    await enterText('Search', ' camp');
    await selectAll();

    expect(screen.getByText(CAMP_LINE)).toBeVisible();
  });
});

describe('an SMS', () => {
  it('shows its part count before any composer opens', async () => {
    await shareAll(buildPointLines(60));

    expect(screen.getByText('Part 1 of 3')).toBeVisible();
  });

  it('opens one composer for each part', async () => {
    await shareAll(buildPointLines(30));

    await pressControl('Open part 1 of 2');
    await pressControl('Open part 2 of 2');

    expect(parseShareText(listMessageTexts().join('\n')).objects).toHaveLength(
      30
    );
  });

  it('stays on a part whose composer was cancelled', async () => {
    await shareAll(buildPointLines(30));
    device.messageComposer.composeSms = async () => ({ isCancelled: true });

    await pressControl('Open part 1 of 2');

    expect(screen.getByText('Part 1 of 2')).toBeVisible();
  });

  it('is never reported as sent', async () => {
    await shareAll(CAMP_LINE);

    await pressControl('Open SMS');

    expect(
      screen.getByText('Check in your SMS app that it was sent.')
    ).toBeOnTheScreen();
  });

  it('reports a composer that fails', async () => {
    await shareAll(CAMP_LINE);
    device.messageComposer.composeSms = () => Promise.reject(new Error('busy'));

    await pressControl('Open SMS');

    expect(screen.getByText(/The other app did not open/)).toBeOnTheScreen();
  });

  it('says that a track is simplified', async () => {
    await shareAll(TRIP_GPX);

    expect(screen.getByText(/A track goes as a simplified line/)).toBeVisible();
  });

  it('adds a map link to an emergency', async () => {
    await shareAll(CAMP_LINE.replace('flag', 'emergency'));

    await pressControl('Open SMS');

    expect(listMessageTexts()[0]).toContain(
      'https://maps.google.com/?q=59.91273,10.74609'
    );
  });

  it('has decimal points in a German locale', async () => {
    const spy = jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockImplementation(function (_, options) {
        return new Intl.NumberFormat('de-DE', options).format(this);
      });
    await shareAll('47.7, 9.05');

    await pressControl('Open SMS');
    spy.mockRestore();

    expect(listMessageTexts()[0]).toMatch(/\|47\.70000,9\.05000$/);
  });
});

describe.each(['SMS', 'E-mail'])('without an app for %s', (channel) => {
  it.each([
    ['Copy', 'clipboard'],
    ['Other app', 'share-sheet'],
  ])('%s passes the text to the %s', async (label, target) => {
    await openPicker(CAMP_LINE);
    device.hasMessagingApps = false;
    await selectAll();
    await pressControl(channel, 'radio');

    await pressControl(label);

    expect(
      screen.getByText(/Copy the text or send it with another app/)
    ).toBeVisible();
    expect(device.composedMessages).toEqual([{ target, text: CAMP_LINE }]);
  });
});

it('attaches a GPX file with full detail to an e-mail', async () => {
  await shareAll(TRIP_GPX);

  await pressControl('E-mail', 'radio');
  await pressControl('Open e-mail');

  expect(device.composedMessages).toMatchObject([
    {
      subject: 'Northing: 1 object, 1 route, 1 track',
      text: expect.stringMatching(/# check \w{4}\nT1\|line\|Ascent\|route\|/),
      file: {
        fileName: 'Northing.gpx',
        text: expect.stringContaining('<ele>125</ele>'),
      },
    },
  ]);
});

it.each([
  [/^GPX/, 'Camp.gpx'],
  [/^KML/, 'Camp.kml'],
  [/^GeoJSON/, 'Camp.geojson'],
])('exports %s as %s', async (format, fileName) => {
  await shareAll(CAMP_LINE);

  await pressControl('File', 'radio');
  await pressControl(format, 'radio');
  await pressControl('Send or save file');

  expect(device.composedMessages).toMatchObject([{ file: { fileName } }]);
});

it('explains a link to an item that is gone', async () => {
  await renderApp(await createTestDevice(), '/share?ids=unknown');

  expect(screen.getByText(/no longer on this phone/)).toBeVisible();
});

describe('Send my position on the free tier', () => {
  beforeEach(async () => {
    device = await createTestDevice({ isLicensed: false });
    services = await renderApp(device);
    await pressControl('Send my position');
  });

  it('waits for a fix', () => {
    expect(
      screen.getByRole('heading', { name: 'No GPS fix yet' })
    ).toBeVisible();
  });

  it('sends the name, the fix time and the coordinate', async () => {
    const timeMs = Math.floor(Date.now() / 1000) * 1000 - 5000;
    await emitFix(device, { timeMs });

    await enterText('Your name', 'Alex');
    await pressControl('Open SMS');

    expect(parseShareText(listMessageTexts()[0]).positions).toEqual([
      {
        name: 'Alex',
        at: new Date(timeMs).toISOString().replace('.000', ''),
        lat: 59.91273,
        lon: 10.74609,
      },
    ]);
  });

  it('stores no object', async () => {
    await emitFix(device);

    await pressControl('Open SMS');

    expect(listObjects(services)).toEqual([]);
  });

  it('states the age of an old fix in the message', async () => {
    await emitFix(device);
    await advanceTime(121_000);

    await pressControl('Open SMS');

    expect(listMessageTexts()[0]).toContain('# Last known position, 2 min old');
  });

  it('warns that an approximate position is not precise', async () => {
    device.locationProvider.access = 'approximate';
    await runAction(services.location.refreshAccess);

    await emitFix(device);

    expect(screen.getByText(/only approximate/)).toBeVisible();
  });

  it('remembers the name after a restart', async () => {
    await emitFix(device);
    await enterText('Your name', 'Alex');

    await restartApp(device, '/send-position');
    await emitFix(device);

    expect(screen.getByText(/^T1\|position\|Alex\|/)).toBeVisible();
  });
});

import { evaluateChecks, summarizeChecks } from './readiness-checks';

const OSLO_MAP = {
  name: 'Oslo',
  bounds: { n: 60, s: 59, e: 11, w: 10 },
  active: true,
};
const READY_INPUT = {
  access: 'granted',
  hasBackgroundFailure: false,
  isPowerSaving: false,
  isBatteryOptimized: false,
  hasNotificationPermission: true,
  position: { lat: 59.91, lon: 10.75 },
  maps: [OSLO_MAP],
  hasLoadedMapOnline: true,
  freeBytes: 500_000_000,
  pendingCount: 0,
};

function evaluateWith(overrides) {
  return evaluateChecks({ ...READY_INPUT, ...overrides });
}

it.each([
  [{ access: 'undetermined' }, 'Needed to show', 'request-location'],
  [{ access: 'approximate' }, 'kilometres off', 'open-location-settings'],
  [{ hasBackgroundFailure: true }, 'did not start', 'restart-updates'],
  [{ isPowerSaving: true }, 'Battery saver', 'open-power-saving-settings'],
  [{ isBatteryOptimized: true }, 'Unrestricted', 'open-optimization-settings'],
  [{ hasNotificationPermission: false }, 'emergency', 'request-notifications'],
  [{ maps: [] }, 'You have none', 'open-offline-maps'],
  [
    { position: { lat: 60.39, lon: 5.32 } },
    'None of your',
    'open-offline-maps',
  ],
  [
    { maps: [{ ...OSLO_MAP, active: false }] },
    'is switched off',
    'open-offline-maps',
  ],
  [{ hasLoadedMapOnline: false }, 'once with Internet', 'open-map'],
  [{ freeBytes: 499_000_000 }, 'Only 499.0 MB', 'open-offline-maps'],
  [{ pendingCount: 2 }, '2 changes', 'open-server'],
])('fails one check for %j', (overrides, text, remedy) => {
  const failedChecks = evaluateWith(overrides).filter(
    ({ status }) => status === 'failed'
  );

  expect(failedChecks).toMatchObject([
    { message: expect.stringContaining(text), remedy },
  ]);
});

it('omits battery optimisation where the system has none', () => {
  const titles = evaluateWith({ isBatteryOptimized: null }).map(
    ({ title }) => title
  );

  expect(titles).not.toContain('Battery optimisation');
});

it.each([
  [{}, 'Ready for the field'],
  [{ position: null }, 'Almost ready'],
  [{ position: null, pendingCount: 3 }, '1 thing to fix'],
])('summarizes %j as "%s"', (overrides, expected) => {
  expect(summarizeChecks(evaluateWith(overrides)).title).toBe(expected);
});

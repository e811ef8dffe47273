import { FakeTruPulse } from '../../../../dev/fakes/fake-trupulse';
import { pressControl, renderApp, runAction } from './render-app';
import { createTestDevice } from './test-device';

/** Opens the range finder screen from the map, with a TruPulse in range. */
export async function renderRangeFinder({ deviceName, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  const rangeFinder = new FakeTruPulse(deviceName);
  device.bleTransport.peripherals.push(rangeFinder);
  const services = await renderApp(device);
  await pressControl('Range finder');

  return {
    device,
    services,
    rangeFinder,
    emitShot: (overrides) =>
      runAction(() =>
        rangeFinder.emitShot({
          distanceM: 1000,
          azimuthDeg: 90,
          inclinationDeg: 0,
          ...overrides,
        })
      ),
  };
}

export async function renderPairedRangeFinder(options) {
  const app = await renderRangeFinder(options);
  await pressControl('Find my range finder');
  await pressControl(app.rangeFinder.name);
  return app;
}

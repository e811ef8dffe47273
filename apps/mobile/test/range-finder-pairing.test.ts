import { screen } from 'expo-router/testing-library';

import { FakeBlePeripheral } from '../../../dev/fakes/fake-ble-peripheral';
import { GATT_SERVICES } from './support/connect-range-finder';
import {
  advanceTime,
  pressControl,
  restartApp,
  runAction,
} from './support/render-app';
import {
  renderPairedRangeFinder,
  renderRangeFinder,
} from './support/render-range-finder';

it('shows the values of a shot', async () => {
  const { emitShot } = await renderPairedRangeFinder();

  await emitShot({ distanceM: 1234, azimuthDeg: 47.5, inclinationDeg: -3.2 });

  expect(screen.getAllByText(/^(1,234 m|047\.5° M|-3\.2°)$/)).toHaveLength(3);
});

it('reconnects after a restart, with the stored north reference', async () => {
  const { device, emitShot } = await renderPairedRangeFinder();
  await pressControl('True north', 'radio');

  await restartApp(device, '/range-finder');
  await emitShot();

  expect(screen.getByText('090.0° T')).toBeOnTheScreen();
});

it('shows that the connection is lost', async () => {
  const { rangeFinder } = await renderPairedRangeFinder();

  await runAction(() => rangeFinder.setPower(false));

  expect(screen.getByText(/^Not connected/)).toBeOnTheScreen();
});

it('reconnects when the device is switched on again', async () => {
  const { rangeFinder } = await renderPairedRangeFinder();
  await runAction(() => rangeFinder.setPower(false));
  await advanceTime(10_000);

  rangeFinder.setPower(true);
  await advanceTime(3000);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

describe('forgetting the device', () => {
  async function forgetDevice() {
    const app = await renderPairedRangeFinder();
    await pressControl('Forget TP360i-0417');
    await pressControl('Forget');
    return app;
  }

  it('closes the connection', async () => {
    expect((await forgetDevice()).rangeFinder.isConnected).toBe(false);
  });

  it('persists across a restart', async () => {
    await restartApp((await forgetDevice()).device, '/range-finder');

    expect(screen.getByText('No range finder paired')).toBeOnTheScreen();
  });
});

it('stops a scan after 20 s', async () => {
  const { device } = await renderRangeFinder();
  await pressControl('Find my range finder');

  await advanceTime(20_000);

  expect(device.bleTransport.isScanning).toBe(false);
});

it('explains a failed connection', async () => {
  const { rangeFinder } = await renderRangeFinder();
  await pressControl('Find my range finder');
  rangeFinder.setPower(false);

  await pressControl(rangeFinder.name);

  expect(screen.getByText(/^Could not connect/)).toBeOnTheScreen();
});

async function pairPeripheral(name, service) {
  const peripheral = new FakeBlePeripheral(name, service);
  (await renderRangeFinder()).device.bleTransport.peripherals.push(peripheral);
  await pressControl('Find my range finder');
  await pressControl(name);
  return peripheral;
}

it('refuses a device with standard services only', async () => {
  await pairPeripheral('Heart rate', {
    serviceUuid: '0000180d-0000-1000-8000-00805f9b34fb',
    characteristicUuids: ['00002a37-0000-1000-8000-00805f9b34fb'],
  });

  expect(screen.getByText(/cannot read this device/)).toBeOnTheScreen();
});

it('shows the sensor error of a BRIC', async () => {
  const bric = await pairPeripheral('BRIC4_0001', GATT_SERVICES.bric);
  const [measurementUuid, , errorsUuid] =
    GATT_SERVICES.bric.characteristicUuids;

  await runAction(() => {
    bric.emitValue({ uuid: measurementUuid, bytes: new Uint8Array(20) });
    bric.emitValue({
      uuid: errorsUuid,
      bytes: new Uint8Array(18).fill(3, 9, 10),
    });
  });

  expect(screen.getByText(/reported a fault/)).toBeOnTheScreen();
});

it.each([
  ['denied', 'Bluetooth access is denied'],
  ['off', 'Bluetooth is off'],
  ['unsupported', 'No Bluetooth on this phone'],
])('explains the Bluetooth status %s', async (status, expected) => {
  (await renderRangeFinder()).device.bleTransport.setStatus(status);

  await pressControl('Find my range finder');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('scans when a retry obtains the permission', async () => {
  const { device, rangeFinder } = await renderRangeFinder();
  device.bleTransport.setStatus('denied');
  await pressControl('Find my range finder');

  device.bleTransport.setStatus('ready');
  await pressControl('Try again');

  expect(screen.getByText(rangeFinder.name)).toBeOnTheScreen();
});

it('explains that a scan needs location access', async () => {
  const { device } = await renderRangeFinder();
  device.bleTransport.isLocationRequiredForScan = true;
  device.locationProvider.access = 'denied';
  await restartApp(device, '/range-finder');

  await pressControl('Find my range finder');

  expect(
    screen.getByText(/only while precise location is on/)
  ).toBeOnTheScreen();
});

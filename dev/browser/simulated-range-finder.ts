import { FakeBleTransport } from '../fakes/fake-ble-transport';
import { FakeTruPulse } from '../fakes/fake-trupulse';
import { type SimulatorState, simulatorStore } from './simulator-store';

export const simulatedRangeFinder = new FakeTruPulse();

/** Returns a radio that follows the control panel and reaches the range finder. */
export function startSimulatedBluetooth(): FakeBleTransport {
  const transport = new FakeBleTransport();
  transport.peripherals.push(simulatedRangeFinder);

  function applySettings({ bluetooth, rangeFinder }: SimulatorState): void {
    simulatedRangeFinder.setPower(rangeFinder === 'in-range');
    transport.setStatus(bluetooth);
  }
  applySettings(simulatorStore.getState());
  simulatorStore.subscribe(applySettings);
  return transport;
}

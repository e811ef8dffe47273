import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedShot } from '../../fakes/fake-trupulse';
import { simulatedRangeFinder } from '../simulated-range-finder';
import { simulatorStore } from '../simulator-store';
import { OptionGroup } from './_option-group';

const SHOTS: Record<string, SimulatedShot> = {
  '1000 m east': { distanceM: 1000, azimuthDeg: 90, inclinationDeg: 0 },
  '420 m uphill': { distanceM: 420, azimuthDeg: 312.4, inclinationDeg: 14.5 },
  'no reflection': { distanceM: null, azimuthDeg: 200, inclinationDeg: 3 },
};

export function RangeFinderControls(): ReactNode {
  const simulator = useStore(simulatorStore);

  return (
    <>
      <OptionGroup
        legend="Bluetooth"
        values={['ready', 'off', 'denied', 'unsupported']}
        selectedValue={simulator.bluetooth}
        onChange={(bluetooth) => simulatorStore.setState({ bluetooth })}
      />
      <OptionGroup
        legend="TruPulse"
        values={['in-range', 'out-of-range']}
        selectedValue={simulator.rangeFinder}
        onChange={(rangeFinder) => simulatorStore.setState({ rangeFinder })}
      />
      <fieldset>
        <legend>TruPulse shot</legend>
        {Object.entries(SHOTS).map(([label, shot]) => (
          <button
            key={label}
            onClick={() => simulatedRangeFinder.emitShot(shot)}
          >
            {label}
          </button>
        ))}
      </fieldset>
    </>
  );
}

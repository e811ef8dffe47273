import { OWN_WALK, sampleWalk } from '../demo/demo-walk';
import { FakeLocationProvider } from '../fakes/fake-location-provider';
import { simulatorStore } from './simulator-store';

const FIX_INTERVAL_MS = 1000;

export function startSimulatedGps(): FakeLocationProvider {
  const provider = new FakeLocationProvider(() =>
    simulatorStore.setState({ access: 'granted' })
  );
  provider.access = simulatorStore.getState().access;
  simulatorStore.subscribe(({ access }) => (provider.access = access));

  let sample = sampleWalk(OWN_WALK, Date.now());
  setInterval(() => {
    const { gps } = simulatorStore.getState();
    if (gps === 'no-fix') return;

    const timeMs = Date.now();
    sample =
      gps === 'standing'
        ? { ...sample, speedMps: 0 }
        : sampleWalk(OWN_WALK, timeMs);
    provider.emitFix({
      ...sample,
      timeMs,
      accuracyM: gps === 'inaccurate' ? 80 : 5,
    });
    provider.emitCompassReading({
      headingDeg: sample.courseDeg,
      northReference: 'true',
    });
  }, FIX_INTERVAL_MS);

  return provider;
}

import { beforeEach, expect, it, vi } from 'vitest';

import { ActiveEmergencies } from './active-emergencies';

const EMERGENCY = { kind: 'point', symbol: 'emergency', deleted: false };

let emergencies;

beforeEach(() => {
  emergencies = new ActiveEmergencies();
  emergencies.handleObjectChange('mira', EMERGENCY);
});

it('removes an emergency whose object is deleted', () => {
  emergencies.handleObjectChange('mira', { ...EMERGENCY, deleted: true });

  expect(emergencies.store.getState().size).toBe(0);
});

it.each([
  [1, 'a second emergency', 'sam', EMERGENCY],
  [0, 'a refined position', 'mira', { ...EMERGENCY, coords: [{}] }],
  [0, 'an ended emergency', 'sam', { ...EMERGENCY, deleted: true }],
  [0, 'an ordinary point', 'camp', { ...EMERGENCY, symbol: 'camp' }],
])('reports %i additions for %s', (expectedCount, _name, id, object) => {
  const listener = vi.fn();
  emergencies.subscribeToAdditions(listener);

  emergencies.handleObjectChange(id, object);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

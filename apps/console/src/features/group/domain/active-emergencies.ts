import { isActiveEmergency, type MapObject } from '@northing/protocol';
import { createStore } from 'zustand/vanilla';

/** Updates its store without a timer, which a hidden tab would throttle. */
export class ActiveEmergencies {
  readonly store = createStore<ReadonlyMap<string, MapObject>>(() => new Map());

  /** `object` is `undefined` if the group no longer has `id`. */
  handleObjectChange(id: string, object: MapObject | undefined): void {
    const isActive = object !== undefined && isActiveEmergency(object);
    if (!isActive && !this.store.getState().has(id)) return;

    const emergencies = new Map(this.store.getState());
    if (isActive) emergencies.set(id, object);
    else emergencies.delete(id);
    this.store.setState(emergencies, true);
  }

  /** Does not call `listener` for a new version of an active emergency. */
  subscribeToAdditions(listener: () => void): void {
    this.store.subscribe((emergencies, previous) => {
      if (emergencies.size > previous.size) listener();
    });
  }
}

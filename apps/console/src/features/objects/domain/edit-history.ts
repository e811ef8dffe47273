import type { MapObject } from '@northing/protocol';
import { createStore } from 'zustand/vanilla';

import type { GroupObjects } from '../../group/domain/group-objects';

const MAX_STEP_COUNT = 100;

/** The versions of each object before and after one action. */
export type EditStep = readonly {
  readonly before: MapObject;
  readonly after: MapObject;
}[];

/** Publishes edits, and undoes them by publishing the earlier versions. */
export class EditHistory {
  readonly store = createStore<{ readonly steps: readonly EditStep[] }>(() => ({
    steps: [],
  }));

  constructor(readonly objects: GroupObjects) {}

  publishEdits(edits: readonly MapObject[]): EditStep {
    const step = edits.map((after) => ({
      before: this.objects.findObject(after.id) ?? { ...after, deleted: true },
      after,
    }));
    this.objects.publishObjects(edits);
    this.store.setState(({ steps }) => ({
      steps: [...steps, step].slice(-MAX_STEP_COUNT),
    }));
    return step;
  }

  /**
   * Reverts `step`, except for objects that were changed since.
   *
   * @returns Whether every object was reverted.
   */
  undoStep(step: EditStep): boolean {
    const revertible = step.filter(({ after }) => {
      const current = this.objects.findObject(after.id);
      return current && serializeContent(current) === serializeContent(after);
    });
    this.objects.publishObjects(revertible.map(({ before }) => before));
    this.store.setState(({ steps }) => ({
      steps: steps.filter((other) => other !== step),
    }));
    return revertible.length === step.length;
  }
}

function serializeContent(object: MapObject): string {
  const { kind, name, symbol, colour, note, coords, deleted } = object;
  const vertices = coords.map(({ lat, lon }) => [lat, lon]);
  return JSON.stringify([kind, name, symbol, colour, note, vertices, deleted]);
}

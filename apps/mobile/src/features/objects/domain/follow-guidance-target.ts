import { calculateAnchor } from '@northing/geo';

import type { GuidanceController } from '@/features/routes/domain/guidance-controller';

import type { ObjectsStore } from './objects-store';

/** Updates the target of "Go to" when its object is moved or renamed. */
export function followGuidanceTarget(
  { store }: ObjectsStore,
  guidanceController: GuidanceController
): void {
  store.subscribe(({ objectsById }, previous) => {
    const targetId = guidanceController.store.getState().guidance?.sourceId;
    const object = targetId && objectsById.get(targetId);
    if (!object || object === previous.objectsById.get(object.id)) return;

    const position = calculateAnchor(object);
    if (position === null) return;
    guidanceController.moveTarget({ targetId, position, name: object.name });
  });
}

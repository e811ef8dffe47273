import { applyAlpha } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import type { ReactNode } from 'react';

import { useObjectColor } from '@/features/objects/presentation/use-object-color';

import { CulledArea, CulledLine } from './culled-shapes';

const LINE_WIDTH = 4;
const OUTLINE_WIDTH = 3;
const FILL_ALPHA = 0.18;

interface ObjectShapeProps {
  readonly object: Pick<MapObject, 'kind' | 'coords' | 'colour'>;
  /** Applies to a line. An area would take every tap on the map beneath it. */
  readonly onPress?: () => void;
}

export function ObjectShape({ object, onPress }: ObjectShapeProps): ReactNode {
  const color = useObjectColor(object.colour);

  switch (object.kind) {
    case 'point':
      return null;
    case 'line':
      return (
        <CulledLine
          positions={object.coords}
          color={color}
          width={LINE_WIDTH}
          onPress={onPress}
        />
      );
    case 'area':
      return (
        <CulledArea
          positions={object.coords}
          color={color}
          fillColor={applyAlpha(color, FILL_ALPHA)}
          width={OUTLINE_WIDTH}
        />
      );
  }
}

import { radius, sizes } from '@northing/design';
import { calculateDistanceM, isInsideBounds, type LatLon } from '@northing/geo';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import {
  moveVertex,
  selectVertex,
} from '@/features/objects/domain/edit-vertices';
import type { ObjectDraft } from '@/features/objects/domain/object-draft';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import {
  useEditorState,
  useObjectsFeature,
} from '@/features/objects/presentation/objects-context';

import { useCameraState } from '../map-context';
import { CenteredMarker } from './centered-marker';
import { LabeledMarker } from './labeled-marker';
import { MARKER_Z_INDEX } from './marker-order';
import { ObjectShape } from './object-shape';
import { useViewport } from './use-viewport';

export const MAX_VERTEX_MARKER_COUNT = 30;

interface DraftProps {
  readonly draft: ObjectDraft;
}

/** The object in the editor, with draggable markers. */
export function ObjectDraftLayer(): ReactNode {
  const draft = useEditorState((state) => state.draft);
  if (draft === null) return null;
  if (draft.kind === 'point') return <DraftPoint draft={draft} />;

  return (
    <>
      {/* An area shows its first edge before it has three vertices. */}
      <ObjectShape
        object={draft.coords.length < 3 ? { ...draft, kind: 'line' } : draft}
      />
      <VertexMarkers draft={draft} />
    </>
  );
}

function DraftPoint({ draft }: DraftProps): ReactNode {
  const { updateDraft } = useObjectsFeature().editor;
  const [position] = draft.coords;
  if (position === undefined) return null;

  return (
    <LabeledMarker
      position={position}
      name={draft.name.trim() || t('objects.new.point')}
      zIndex={MARKER_Z_INDEX.draft}
      onDragEnd={(to) => updateDraft((current) => moveVertex(current, to))}
    >
      <ObjectBadge object={draft} variant="marker" />
    </LabeledMarker>
  );
}

/** The selected vertex, and those nearest to the centre of the map. */
function VertexMarkers({ draft }: DraftProps): ReactNode {
  const { coords, vertexIndex } = draft;
  const { bounds } = useViewport();
  const center = useCameraState((state) => state.idleCamera.center);
  const nearestIndexes = useMemo(
    () =>
      coords
        .flatMap((position, index) =>
          isInsideBounds(position, bounds)
            ? { index, distanceM: calculateDistanceM(center, position) }
            : []
        )
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, MAX_VERTEX_MARKER_COUNT - 1)
        .map(({ index }) => index)
        .sort((a, b) => a - b),
    [coords, bounds, center]
  );

  return [...new Set([...nearestIndexes, vertexIndex])].map((index) => {
    const position = coords[index];
    return (
      position && (
        <VertexMarker
          key={index}
          index={index}
          position={position}
          isSelected={index === vertexIndex}
        />
      )
    );
  });
}

interface VertexMarkerProps {
  readonly index: number;
  readonly position: LatLon;
  readonly isSelected: boolean;
}

const VertexMarker = memo(function VertexMarker({
  index,
  position,
  isSelected,
}: VertexMarkerProps): ReactNode {
  const { updateDraft } = useObjectsFeature().editor;
  const { card, primary } = usePalette();

  return (
    <CenteredMarker
      position={position}
      label={t('objects.vertex.marker', { number: index + 1 })}
      zIndex={MARKER_Z_INDEX.draft}
      onPress={() => updateDraft((draft) => selectVertex(draft, index))}
      onDragEnd={(to) =>
        updateDraft((draft) => moveVertex(selectVertex(draft, index), to))
      }
    >
      <View
        style={[
          styles.dot,
          isSelected
            ? [styles.large, { backgroundColor: primary, borderColor: card }]
            : { backgroundColor: card, borderColor: primary },
        ]}
      />
    </CenteredMarker>
  );
});

const styles = StyleSheet.create({
  dot: {
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderWidth: sizes.outline,
    borderRadius: radius.round,
  },
  large: { width: sizes.icon, height: sizes.icon },
});

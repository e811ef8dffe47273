import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { CoordinateField } from '@/features/settings/presentation/coordinate-field';

import type { ObjectDraft } from '../../domain/object-draft';
import { useEditorState, useObjectsFeature } from '../objects-context';

interface VertexFieldProps {
  readonly draft: ObjectDraft;
  readonly onEntered: () => void;
  readonly onOpenPicker: () => void;
}

/** Edits the point, or the selected vertex of a shape. */
export function VertexField({
  draft,
  onEntered,
  onOpenPicker,
}: VertexFieldProps): ReactNode {
  const { setFields, commitCoordinateText } = useObjectsFeature().editor;
  const error = useEditorState((state) => state.errors.coordinate);
  const { coordinateText } = draft;

  return (
    <CoordinateField
      label={formatLabel(draft)}
      position={draft.coords[draft.vertexIndex] ?? null}
      typedText={coordinateText}
      placeholder={t('objects.field.coordinatePlaceholder')}
      error={error}
      onChangeText={(text) => setFields({ coordinateText: text })}
      onBlur={() => {
        if (coordinateText !== null && commitCoordinateText()) onEntered();
      }}
      trailing={
        <IconButton
          variant="plain"
          icon={MapPinned}
          color="primary"
          label={t('objects.picker.position')}
          onPress={onOpenPicker}
        />
      }
    />
  );
}

function formatLabel({ kind, coords, vertexIndex }: ObjectDraft): string {
  if (kind === 'point') return t('objects.field.coordinate');
  if (vertexIndex === coords.length) return t('objects.field.newVertex');
  return t('objects.field.vertex', {
    number: vertexIndex + 1,
    count: coords.length,
  });
}

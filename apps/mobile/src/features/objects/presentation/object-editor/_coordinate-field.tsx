import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type CoordinateFormat,
  formatCoordinate,
  parseCoordinate,
} from '@northing/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { ObjectDraft } from '../../domain/object-draft';
import { useEditorState, useObjectsFeature } from '../objects-context';

interface CoordinateFieldProps {
  readonly draft: ObjectDraft;
  readonly onEntered: () => void;
  readonly onOpenPicker: () => void;
}

/** Edits the point, or the selected vertex of a shape. */
export function CoordinateField({
  draft,
  onEntered,
  onOpenPicker,
}: CoordinateFieldProps): ReactNode {
  const { setFields, commitCoordinateText } = useObjectsFeature().editor;
  const error = useEditorState((state) => state.errors.coordinate);
  const format = useSetting('coordFormat');
  const isNarrowWindow = useIsNarrowWindow();
  const { coordinateText } = draft;
  const vertex = draft.coords[draft.vertexIndex];

  return (
    <TextField
      Input={BottomSheetTextInput}
      label={formatLabel(draft)}
      value={coordinateText ?? (vertex ? formatCoordinate(vertex, format) : '')}
      placeholder={t('objects.field.coordinatePlaceholder')}
      hint={coordinateText ? formatReading(coordinateText, format) : undefined}
      error={error}
      autoCapitalize="characters"
      autoCorrect={false}
      multiline={isNarrowWindow && format === 'degrees-minutes'}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={(text) => setFields({ coordinateText: text })}
      onBlur={() => {
        if (coordinateText !== null && commitCoordinateText()) onEntered();
      }}
      trailing={
        <IconButton
          variant="plain"
          icon={MapPin}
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

/** Adds degrees to MGRS, in which a wrong hemisphere is hard to notice. */
function formatReading(
  text: string,
  format: CoordinateFormat
): string | undefined {
  return parseCoordinate(text)
    .map((position) =>
      format === 'mgrs'
        ? `${formatCoordinate(position, format)}\n${formatCoordinate(position, 'degrees-minutes')}`
        : formatCoordinate(position, format)
    )
    .map((coordinate) => t('objects.field.reading', { coordinate }))
    .unwrapOr(undefined);
}

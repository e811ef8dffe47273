import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { maxFontScales } from '@northing/design';
import {
  type CoordinateFormat,
  formatCoordinate,
  type LatLon,
  parseCoordinate,
} from '@northing/geo';
import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/core/components/text-field';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';

import { useSetting } from './settings-context';

export interface CoordinateFieldProps extends TextFieldProps {
  /** Shown in the user's format while `typedText` is `null`. */
  readonly position: LatLon | null;
  readonly typedText: string | null;
}

/** A sheet's field for a coordinate in any form. It shows how it reads it. */
export function CoordinateField({
  position,
  typedText,
  ...fieldProps
}: CoordinateFieldProps): ReactNode {
  const format = useSetting('coordFormat');
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <TextField
      Input={BottomSheetTextInput}
      value={typedText ?? (position ? formatPosition(position, format) : '')}
      hint={typedText ? formatReading(typedText, format) : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      // A single line would hide the last digits of a long coordinate.
      multiline={isNarrowWindow}
      maxFontSizeMultiplier={maxFontScales.heading}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}

function formatPosition(position: LatLon, format: CoordinateFormat): string {
  return preventAngleWrapping(formatCoordinate(position, format));
}

/** Adds degrees to MGRS, in which a wrong hemisphere is hard to notice. */
function formatReading(
  text: string,
  format: CoordinateFormat
): string | undefined {
  return parseCoordinate(text)
    .map((position) =>
      format === 'mgrs'
        ? `${formatPosition(position, format)}\n${formatPosition(position, 'degrees-minutes')}`
        : formatPosition(position, format)
    )
    .map((coordinate) => t('objects.field.reading', { coordinate }))
    .unwrapOr(undefined);
}

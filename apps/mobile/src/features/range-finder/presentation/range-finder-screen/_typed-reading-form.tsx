import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { SegmentedControl } from '@/core/components/segmented-control';
import { TextField, type TextFieldProps } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  DISTANCE_UNITS,
  parseTypedReading,
  type TypedField,
  type TypedFieldErrors,
  type TypedReading,
} from '../../domain/typed-reading';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { NorthReferenceControl } from './_north-reference-control';
import { useMarkTarget } from './_use-mark-target';

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TypedReadingForm(): ReactNode {
  const { updateTypedFields, buildReading } = useRangeFinderFeature();
  const typedReading = useTypedReading();
  const [errors, setErrors] = useState<TypedFieldErrors>({});
  const { submit, isPending } = useMarkTarget();
  const distanceRef = useRef<TextInput>(null);
  const azimuthRef = useRef<TextInput>(null);

  function getFieldProps(field: TypedField): TextFieldProps {
    return {
      label: t(`rangeFinder.${field}`),
      value: typedReading[field],
      error: errors[field],
      autoCorrect: false,
      onChangeText: (text) => {
        updateTypedFields({ [field]: text });
        setErrors({ ...errors, [field]: undefined });
      },
    };
  }

  /** Focusing scrolls to a field that is too far above the button to be seen. */
  function showErrors(fieldErrors: TypedFieldErrors): void {
    setErrors(fieldErrors);
    if (fieldErrors.distance) distanceRef.current?.focus();
    else if (fieldErrors.azimuth) azimuthRef.current?.focus();
  }

  function handleSubmit(): void {
    const measurement = parseTypedReading(typedReading);
    if (measurement.isErr()) return showErrors(measurement.error);

    setErrors({});
    Keyboard.dismiss();
    submit(buildReading(measurement.value, typedReading.northReference));
  }

  return (
    <>
      <Card isPadded>
        <TextField
          keyboardType="decimal-pad"
          ref={distanceRef}
          {...getFieldProps('distance')}
        />
        <SegmentedControl
          label={t('rangeFinder.typed.unit')}
          values={DISTANCE_UNITS}
          selectedValue={typedReading.distanceUnit}
          getLabel={(unit) => t(`rangeFinder.typed.unit.${unit}`)}
          onChange={(distanceUnit) => updateTypedFields({ distanceUnit })}
        />
        <TextField
          keyboardType="decimal-pad"
          placeholder={t('rangeFinder.typed.azimuthPlaceholder')}
          ref={azimuthRef}
          {...getFieldProps('azimuth')}
        />
        <NorthReferenceControl
          selectedValue={typedReading.northReference}
          onChange={(northReference) => updateTypedFields({ northReference })}
        />
        <TextField
          keyboardType={SIGNED_KEYBOARD_TYPE}
          hint={t('rangeFinder.typed.inclinationHint')}
          {...getFieldProps('inclination')}
        />
      </Card>
      <Button
        icon={Crosshair}
        label={t('rangeFinder.markTarget')}
        isPending={isPending}
        onPress={handleSubmit}
      />
    </>
  );
}

function useTypedReading(): TypedReading {
  const units = useSetting('units');
  const typedFields = useRangeFinderState((state) => state.typedFields);
  return {
    distance: '',
    azimuth: '',
    inclination: '',
    distanceUnit: units === 'imperial' ? 'yd' : 'm',
    northReference: 'magnetic',
    ...typedFields,
  };
}

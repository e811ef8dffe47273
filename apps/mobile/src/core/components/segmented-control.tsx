import { radius, sizes, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme-context';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly getLabel: (value: Value) => string;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { fieldFill, primary } = usePalette();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: fieldFill }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: primary }]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'onAccent' : 'text'}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});

import { opacity } from '@northing/design';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress: () => void;
}

/** The base of every control: a role, and pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

import { useIsFocused } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Android detaches a covered map, and on return adds its features again without
 * removing the old ones, which can leave a marker at an outdated position.
 */
export function unmountWhileCovered<Props extends object>(
  Feature: ComponentType<Props>
): ComponentType<Props> {
  if (Platform.OS !== 'android') return Feature;

  return function FocusedFeature(props: Props): ReactNode {
    return useIsFocused() ? <Feature {...props} /> : null;
  };
}

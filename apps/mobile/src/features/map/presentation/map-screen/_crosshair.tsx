import { sizes } from '@northing/design';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';

import { useDisplayedFix } from './_use-displayed-fix';

export function Crosshair(): ReactNode {
  if (useDisplayedFix() !== null) return null;
  return (
    <View style={styles.container}>
      <Icon icon={Plus} color="mapLine" size={sizes.largeIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

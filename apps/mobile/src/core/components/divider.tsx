import { sizes } from '@northing/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/theme-context';

export function Divider(): ReactNode {
  const { divider } = usePalette();
  return <View style={{ height: sizes.divider, backgroundColor: divider }} />;
}

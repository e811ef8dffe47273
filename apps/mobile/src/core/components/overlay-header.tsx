import { spacing } from '@northing/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/translate';
import { IconButton } from './icon-button';
import { Title } from './title';

interface OverlayHeaderProps {
  readonly title: string;
  readonly onClose: () => void;
}

/** The title and close button of a sheet or a drawer. */
export function OverlayHeader({
  title,
  onClose,
}: OverlayHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Title text={title} />
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

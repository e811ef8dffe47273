import { spacing } from '@northing/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { t } from '../i18n/translate';
import { usePalette } from '../theme/theme-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwipeToDeleteProps {
  readonly item: { readonly id: string; readonly name: string };
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

export function SwipeToDelete({
  item: { id, name },
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { card, danger } = usePalette();

  return (
    <Swipeable
      // A recycled row must not inherit the offset of its previous item.
      key={id}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: card }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={t('objects.action.deleteNamed', { name })}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: danger }]}
        >
          <Icon icon={Trash} color="onAccent" />
          <Text variant="label" color="onAccent">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});

import { sizes, spacing } from '@northing/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../components/icon-button';
import { Notice } from '../components/notice';
import { Panel } from '../components/panel';
import { useCore } from '../core-context';
import { t } from '../i18n/translate';

interface ToastPanelProps {
  /** The height of what must stay uncovered beneath the top bar. */
  readonly topOffset?: number;
}

/** Shows the current toast below the top bar, whose buttons stay usable. */
export function ToastPanel({ topOffset = 0 }: ToastPanelProps): ReactNode {
  const { store, dismissToast } = useCore().toasts;
  const toast = useStore(store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const top = insets.top + sizes.topBar + topOffset;
  if (toast === null) return null;

  const { text, tone, action } = toast;
  return (
    <View style={[styles.container, { top }]}>
      <Panel isOpaque style={styles.toast}>
        <Notice
          icon={tone === 'error' ? CircleAlert : Info}
          color={tone === 'error' ? 'danger' : 'primary'}
          message={text}
          action={
            action && {
              label: action.label,
              onPress: () => {
                dismissToast();
                action.onPress();
              },
            }
          }
        >
          {action === undefined && (
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="plain"
              onPress={dismissToast}
            />
          )}
        </Notice>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginTop: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: sizes.mapPanelWidth },
});

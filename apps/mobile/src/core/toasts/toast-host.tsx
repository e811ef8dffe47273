import { durationsMs, sizes, spacing } from '@northing/design';
import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../components/icon-button';
import { Notice } from '../components/notice';
import { Panel } from '../components/panel';
import { useCore } from '../core-context';
import { t } from '../i18n/translate';

export function ToastHost(): ReactNode {
  const { store, dismissToast } = useCore().toasts;
  const toast = useStore(store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  // The map's second row holds the SOS button or the guidance figures.
  const controlRowCount = usePathname() === '/' ? 2 : 1;
  const top = insets.top + controlRowCount * (sizes.mapButton + spacing.md);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'error' ? durationsMs.errorToast : durationsMs.toast
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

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
  // Starts below the controls, so that the menu and back buttons stay usable.
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginTop: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: sizes.mapPanelWidth },
});

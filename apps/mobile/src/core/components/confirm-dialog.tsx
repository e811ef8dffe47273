import { radius, sizes, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../i18n/translate';
import { MaxFontScaleContext } from '../theme/font-scale';
import { Button } from './button';
import { Card } from './card';
import { Scrim } from './scrim';
import { Text } from './text';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** `null` omits the button. */
  readonly cancelLabel?: string | null;
  readonly isDestructive?: boolean;
  /** Called after `onClose` if the user confirms. */
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

/** A modal question. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents no other dialog or composer while this one fades out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A control on a panel can open the dialog. */}
      <MaxFontScaleContext value={Infinity}>
        <View style={styles.container} onAccessibilityEscape={onClose}>
          <Scrim onPress={onClose} />
          <Card style={styles.dialog}>
            <ScrollView
              persistentScrollbar
              alwaysBounceVertical={false}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="readout">
                {title}
              </Text>
              <Text color="secondaryText">{message}</Text>
              {/* They scroll too, so large text hides no part of the question. */}
              <View style={styles.buttons}>
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  onPress={() => {
                    onClose();
                    onConfirm();
                  }}
                />
                {cancelLabel !== null && (
                  <Button
                    label={cancelLabel}
                    variant="secondary"
                    onPress={onClose}
                  />
                )}
              </View>
            </ScrollView>
          </Card>
        </View>
      </MaxFontScaleContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.mapPanelWidth,
    maxHeight: '90%',
    borderRadius: radius.sheet,
  },
  // Yoga, unlike a browser, would grow it and the dialog to `maxHeight`.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, paddingTop: spacing.md },
});

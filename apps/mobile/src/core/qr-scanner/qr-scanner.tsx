import { spacing } from '@northing/design';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { LoadingIndicator } from '../components/loading-indicator';
import { OverlayHeader } from '../components/overlay-header';
import { Text } from '../components/text';
import { t } from '../i18n/translate';
import { usePalette } from '../theme/theme-context';
import { Viewfinder } from './_viewfinder';
import { useCameraAccess } from './use-camera-access';

interface QrScannerProps {
  readonly title: string;
  /** Called once, after `onClose`, with the text of the first code in view. */
  readonly onScan: (text: string) => void;
  readonly onClose: () => void;
}

/**
 * A full-screen scanner that is open while it is mounted. The screen beneath
 * must also accept the code as typed text, because scanning can stall.
 */
export function QrScanner({
  title,
  onScan,
  onClose,
}: QrScannerProps): ReactNode {
  const { background } = usePalette();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal has its own window, and so its own insets. */}
      <SafeAreaProvider style={{ backgroundColor: background }}>
        <SafeAreaView style={styles.content}>
          <OverlayHeader title={title} onClose={onClose} />
          <CameraArea
            onScan={(text) => {
              onClose();
              onScan(text);
            }}
          />
          <Button
            variant="secondary"
            label={t('qrScanner.typeInstead')}
            onPress={onClose}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

function CameraArea({ onScan }: Pick<QrScannerProps, 'onScan'>): ReactNode {
  const { status, requestAccess, reportFailure } = useCameraAccess();

  if (status === 'granted') {
    return (
      <>
        <Viewfinder onScan={onScan} onError={reportFailure} />
        <Text color="secondaryText" style={styles.hint}>
          {t('qrScanner.hint')}
        </Text>
      </>
    );
  }
  const actions = {
    denied: { label: t('permission.continue'), onPress: requestAccess },
    blocked: { label: t('common.openSettings'), onPress: openSettings },
    failed: { label: t('common.retry'), onPress: requestAccess },
  };
  return (
    <ScrollView>
      {status === 'pending' ? (
        <LoadingIndicator />
      ) : (
        <EmptyState
          icon={status === 'denied' ? Camera : CameraOff}
          title={t(`qrScanner.${status}.title`)}
          message={t(`qrScanner.${status}.message`)}
          action={actions[status]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  hint: { textAlign: 'center' },
});

import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import { useRecorderActions } from '../use-recorder-actions';

export function RecoveryOffer(): ReactNode {
  const { startRecording, stopRecording } = useRecorderActions();

  return (
    <View style={styles.offer}>
      <Text role="alert" variant="secondary">
        {t('tracks.recovery.message')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('tracks.recovery.resume')}
          onPress={startRecording}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('tracks.recovery.finish')}
          onPress={stopRecording}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

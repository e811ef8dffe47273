import { spacing } from '@northing/design';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { TextField } from '@/core/components/text-field';
import { type AppError, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { QrScanner } from '@/core/qr-scanner/qr-scanner';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { useLicenceFeature } from '../licence-context';

/** Takes a typed, pasted or scanned key. A refused key stays in the field. */
export function KeyForm(): ReactNode {
  const { restoreLicence } = useLicenceFeature();
  const [text, setText] = useState('');
  const [error, setError] = useState<AppError | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const mutation = useResultMutation({
    run: restoreLicence,
    onError: setError,
  });

  function submitKey(keyText: string): void {
    setText(keyText);
    setError(null);
    mutation.submit(keyText);
  }

  async function pasteKey(): Promise<void> {
    const pasted = await catchAsError('error.unexpected', getStringAsync);
    if (pasted.isErr()) setError(pasted.error);
    // iOS reports a denied paste as an empty clipboard.
    else if (pasted.value === '')
      setError({ textKey: 'licence.error.emptyClipboard' });
    else submitKey(pasted.value);
  }

  return (
    <>
      <TextField
        label={t('licence.restore.key')}
        placeholder={t('licence.restore.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => submitKey(text)}
      />
      {text !== '' && (
        <Button
          label={t('licence.restore.submit')}
          isPending={mutation.isPending}
          onPress={() => submitKey(text)}
        />
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('licence.restore.paste')}
          style={styles.button}
          onPress={pasteKey}
        />
        <Button
          variant="secondary"
          icon={ScanQrCode}
          label={t('licence.restore.scan')}
          style={styles.button}
          onPress={() => setIsScanning(true)}
        />
      </View>
      {isScanning && (
        <QrScanner
          title={t('licence.restore.scanTitle')}
          onScan={submitKey}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

import { type InviteLink, parseInviteLink } from '@northing/client';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { QrScanner } from '@/core/qr-scanner/qr-scanner';

export function ScanInviteButton(): ReactNode {
  const { toasts } = useCore();
  const [isScanning, setIsScanning] = useState(false);

  function handleScan(text: string): void {
    parseInviteLink(text).match(openJoinScreen, ({ code }) =>
      toasts.showError({ textKey: `join.error.${code}` })
    );
  }

  return (
    <>
      <Button
        icon={ScanLine}
        label={t('group.scanInvite')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <QrScanner
          title={t('group.scanInvite')}
          onScan={handleScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

export function openJoinScreen({ serverUrl, code }: InviteLink): void {
  router.navigate({ pathname: '/join', params: { server: serverUrl, code } });
}

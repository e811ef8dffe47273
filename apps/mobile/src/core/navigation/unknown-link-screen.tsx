import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { EmptyState } from '../components/empty-state';
import { ScrollScreen } from '../components/screen';
import { t } from '../i18n/translate';

export function UnknownLinkScreen(): ReactNode {
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon={Unlink}
        title={t('unknownLink.title')}
        message={t('unknownLink.message')}
        action={{
          label: t('unknownLink.openMap'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </ScrollScreen>
  );
}

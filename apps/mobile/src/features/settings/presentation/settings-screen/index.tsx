import Constants from 'expo-constants';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsLicensed } from '@/features/licence/presentation/licence-context';

import { DisplayCard } from './_display-card';
import { NavigationCard } from './_navigation-card';
import { PrivacyPolicyLink } from './_privacy-policy-link';
import { SendIntervalSetting } from './_send-interval-setting';

export function SettingsScreen(): ReactNode {
  const isLicensed = useIsLicensed();
  return (
    <ScrollScreen title={t('settings.title')}>
      <SectionLabel text={t('settings.section.navigation')} />
      <NavigationCard />
      <SectionLabel text={t('settings.section.display')} />
      <DisplayCard />
      <SectionLabel text={t('settings.section.group')} />
      <Card>
        <SendIntervalSetting />
      </Card>
      <SectionLabel text={t('settings.section.licence')} />
      <Card>
        <ListRow
          leading={<IconBadge icon={KeyRound} />}
          title={t('licence.title')}
          subtitle={t(
            isLicensed ? 'licence.full.title' : 'settings.licenceHint'
          )}
          onPress={() => router.navigate('/buy-features')}
        />
      </Card>
      <PrivacyPolicyLink />
      <Text
        variant="caption"
        color="secondaryText"
        style={{ textAlign: 'center' }}
      >
        {t('settings.version', {
          version: Constants.expoConfig?.version ?? '',
        })}
      </Text>
    </ScrollScreen>
  );
}

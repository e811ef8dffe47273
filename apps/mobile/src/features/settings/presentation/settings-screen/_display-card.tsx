import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { MENU_STYLES, THEME_CHOICES } from '../../domain/settings';
import { ChoiceSetting } from './_choice-setting';

export function DisplayCard(): ReactNode {
  return (
    <Card>
      <ChoiceSetting
        name="theme"
        label={t('settings.theme')}
        values={THEME_CHOICES}
        getLabel={(theme) => t(`settings.theme.${theme}`)}
        getHint={(theme) => t(`settings.theme.${theme}.hint`)}
      />
      <Divider />
      <ChoiceSetting
        name="menuStyle"
        label={t('settings.menuStyle')}
        values={MENU_STYLES}
        getLabel={(style) => t(`settings.menuStyle.${style}`)}
        getHint={(style) => t(`settings.menuStyle.${style}.hint`)}
      />
      <Divider />
      <ListRow
        title={t('menu.order.title')}
        onPress={() => router.navigate('/menu-order')}
      />
    </Card>
  );
}

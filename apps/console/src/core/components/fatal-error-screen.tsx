import type { ReactNode } from 'react';

import { t } from '../i18n/translate';
import { Button } from './button';
import { CardScreen } from './card-screen';

export function FatalErrorScreen(): ReactNode {
  return (
    <CardScreen
      title={t('fatalError.title')}
      message={t('fatalError.browserMessage')}
    >
      <Button label={t('common.retry')} onClick={() => location.reload()} />
    </CardScreen>
  );
}

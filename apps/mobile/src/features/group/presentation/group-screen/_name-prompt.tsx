import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { DisplayNameForm } from '@/features/account/presentation/display-name-form';

interface NamePromptProps {
  readonly groupName: string;
  readonly defaultName: string;
  readonly onDone: () => void;
}

export function NamePrompt({
  groupName,
  defaultName,
  onDone,
}: NamePromptProps): ReactNode {
  return (
    <ScrollScreen title={t('group.namePrompt.title')}>
      <Text color="secondaryText">
        {t('group.namePrompt.message', { name: groupName })}
      </Text>
      <DisplayNameForm
        initialName=""
        cancelLabel={t('group.namePrompt.decline', { name: defaultName })}
        onDone={onDone}
      />
    </ScrollScreen>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { err } from 'neverthrow';
import type { ReactNode } from 'react';

import { useCore } from '@/core/core-context';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { MAX_OUTGOING_TEXT_LENGTH } from '../../domain/message-text';
import { ButtonRow } from '../action-layout';
import { useSharingFeature } from '../sharing-context';

interface TextExportButtonsProps {
  readonly text: string;
  readonly isPrimary: boolean;
}

/** Passes `text` to the clipboard or the share sheet. */
export function TextExportButtons({
  text,
  isPrimary,
}: TextExportButtonsProps): ReactNode {
  const { toasts } = useCore();
  const { composer } = useSharingFeature();

  async function exportText(method: 'copyText' | 'shareText'): AppResult {
    if (text.length > MAX_OUTGOING_TEXT_LENGTH) {
      return err({ textKey: 'share.error.textTooLong' });
    }
    return catchAsError('error.unexpected', () => composer[method](text));
  }

  const { submit: copyText } = useResultMutation({
    run: () => exportText('copyText'),
    onSuccess: () => toasts.showMessage(t('share.copied')),
  });

  return (
    <ButtonRow
      buttons={[
        {
          label: t('share.copy'),
          icon: Copy,
          variant: 'secondary',
          onPress: copyText,
        },
        {
          label: t('share.otherApp'),
          icon: ShareIcon,
          variant: isPrimary ? 'primary' : 'secondary',
          onPress: () => toasts.reportFailure(exportText('shareText')),
        },
      ]}
    />
  );
}

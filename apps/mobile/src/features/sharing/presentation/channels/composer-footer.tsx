import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import ShareIcon from 'lucide-react-native/icons/share';
import { err } from 'neverthrow';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { useCore } from '@/core/core-context';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useResultQuery } from '@/core/server-calls/use-result-query';

import { MAX_OUTGOING_TEXT_LENGTH } from '../../domain/message-text';
import { ActionFooter, ButtonRow } from '../action-layout';
import { useSharingFeature } from '../sharing-context';

interface ComposerFooterProps {
  readonly channel: 'sms' | 'mail';
  /** The whole message, for the clipboard and the share sheet. */
  readonly text: string;
  /** The button that opens the composer. A notice replaces it without an app. */
  readonly children: ReactNode;
}

export function ComposerFooter({
  channel,
  text,
  children,
}: ComposerFooterProps): ReactNode {
  const { toasts } = useCore();
  const { composer } = useSharingFeature();
  const { data: isAvailable = true } = useResultQuery({
    queryKey: ['composer-availability', channel],
    load: () =>
      catchAsError('error.unexpected', () =>
        channel === 'sms'
          ? composer.isSmsAvailable()
          : composer.isMailAvailable()
      ),
  });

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
    <ActionFooter>
      {isAvailable ? (
        children
      ) : (
        <Card>
          <Notice
            icon={Info}
            color="warning"
            message={t(`share.${channel}.unavailable`)}
          />
        </Card>
      )}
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
            variant: isAvailable ? 'secondary' : 'primary',
            onPress: () => toasts.reportFailure(exportText('shareText')),
          },
        ]}
      />
    </ActionFooter>
  );
}

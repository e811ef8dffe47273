import { type ExchangeContent, formatExchangeFile } from '@northing/formats';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { buildMailBody } from '../../domain/message-text';
import { useSharingFeature } from '../sharing-context';
import { ComposerLayout } from './composer-layout';
import { MessageCard } from './message-card';

interface MailChannelProps {
  readonly subject: string;
  readonly text: string;
  readonly hint: string;
  /** Attached as a GPX file. */
  readonly content?: ExchangeContent;
  /** Shown above the message. */
  readonly children?: ReactNode;
}

export function MailChannel({
  subject,
  text,
  hint,
  content,
  children,
}: MailChannelProps): ReactNode {
  const { composer } = useSharingFeature();
  const body = content ? buildMailBody(text) : text;
  const { submit: openComposer, isPending } = useResultMutation({
    run: () =>
      catchAsError('share.error.composerFailed', () => {
        const attachment = content && formatExchangeFile(content, 'gpx');
        return composer.composeMail({ subject, body, attachment });
      }),
  });

  return (
    <ComposerLayout
      channel="mail"
      text={text}
      composerButton={
        <Button
          icon={Mail}
          label={t('share.mail.open')}
          isPending={isPending}
          onPress={openComposer}
        />
      }
    >
      {children}
      <MessageCard title={subject} text={body} hint={hint} />
    </ComposerLayout>
  );
}

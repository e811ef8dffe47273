import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultQuery } from '@/core/server-calls/use-result-query';

import { ActionFooter, ScrollBody } from '../action-layout';
import { useSharingFeature } from '../sharing-context';
import { TextExportButtons } from './text-export-buttons';

interface ComposerLayoutProps {
  readonly channel: 'sms' | 'mail';
  /** The whole message, for the clipboard and the share sheet. */
  readonly text: string;
  readonly composerButton: ReactNode;
  readonly children: ReactNode;
}

/** The footer holds `composerButton`, or the alternatives if there is no app. */
export function ComposerLayout({
  channel,
  text,
  composerButton,
  children,
}: ComposerLayoutProps): ReactNode {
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
  const exportButtons = (
    <TextExportButtons text={text} isPrimary={!isAvailable} />
  );

  return (
    <>
      <ScrollBody>
        {!isAvailable && (
          <Card>
            <Notice
              icon={Info}
              color="warning"
              message={t(`share.${channel}.unavailable`)}
            />
          </Card>
        )}
        {children}
        {isAvailable && exportButtons}
      </ScrollBody>
      <ActionFooter>
        {isAvailable ? composerButton : exportButtons}
      </ActionFooter>
    </>
  );
}

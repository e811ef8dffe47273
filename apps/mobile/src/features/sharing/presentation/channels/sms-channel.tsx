import { splitSmsParts } from '@northing/formats';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { ScrollBody } from '../action-layout';
import { useSharingFeature } from '../sharing-context';
import { ComposerFooter } from './composer-footer';
import { MessageCard } from './message-card';

interface SmsChannelProps {
  readonly text: string;
  readonly hint: string;
  /** Shown above the message. */
  readonly children?: ReactNode;
}

/** Opens one composer a press, because the system allows no second one. */
export function SmsChannel({
  text,
  hint,
  children,
}: SmsChannelProps): ReactNode {
  const { toasts } = useCore();
  const { composer } = useSharingFeature();
  const parts = useMemo(() => splitSmsParts(text), [text]);
  // The parts of a changed text have another tag, so it starts at part 1.
  const [cursor, setCursor] = useState({ text, index: 0 });
  const index = cursor.text === text ? cursor.index : 0;
  const part = parts[index] ?? text;
  const isSplit = parts.length > 1;
  const numbering = { number: index + 1, count: parts.length };

  function moveCursor(offset: number): void {
    setCursor({ text, index: (index + offset + parts.length) % parts.length });
  }

  const { submit: openComposer, isPending } = useResultMutation({
    run: () =>
      catchAsError('share.error.composerFailed', () =>
        composer.composeSms(part)
      ),
    onSuccess: ({ isCancelled }) => {
      if (isCancelled) return;
      if (index < parts.length - 1) moveCursor(1);
      else toasts.showMessage(t('share.sms.finished'));
    },
  });

  return (
    <>
      <ScrollBody>
        {children}
        <MessageCard
          title={t(
            isSplit ? 'share.sms.part' : 'share.sms.singlePart',
            numbering
          )}
          text={part}
          hint={hint}
          trailing={
            isSplit && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  label={t('share.sms.previousPart')}
                  onPress={() => moveCursor(-1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('share.sms.nextPart')}
                  onPress={() => moveCursor(1)}
                />
              </>
            )
          }
        />
      </ScrollBody>
      <ComposerFooter channel="sms" text={text}>
        <Button
          icon={MessageSquare}
          label={t(
            isSplit ? 'share.sms.openPart' : 'share.sms.open',
            numbering
          )}
          isPending={isPending}
          onPress={openComposer}
        />
      </ComposerFooter>
    </>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { useSharingFeature } from '../sharing-context';
import { ComposerLayout } from './composer-layout';
import { MessageCard } from './message-card';
import { usePartCursor } from './use-part-cursor';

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
  const { part, numbering, moveCursor } = usePartCursor(text);
  const isSplit = numbering.count > 1;
  const { submit: openComposer, isPending } = useResultMutation({
    run: () =>
      catchAsError('share.error.composerFailed', () =>
        composer.composeSms(part)
      ),
    onSuccess: ({ isCancelled }) => {
      if (isCancelled) return;
      if (numbering.number < numbering.count) moveCursor(1);
      else toasts.showMessage(t('share.sms.finished'));
    },
  });

  return (
    <ComposerLayout
      channel="sms"
      text={text}
      composerButton={
        <Button
          icon={MessageSquare}
          label={t(
            isSplit ? 'share.sms.openPart' : 'share.sms.open',
            numbering
          )}
          isPending={isPending}
          onPress={openComposer}
        />
      }
    >
      {children}
      <MessageCard
        title={t(
          isSplit ? 'share.sms.part' : 'share.sms.singlePart',
          numbering
        )}
        text={part}
        hint={hint}
        trailing={isSplit && <PartButtons onMove={moveCursor} />}
      />
    </ComposerLayout>
  );
}

function PartButtons({
  onMove,
}: {
  readonly onMove: (offset: number) => void;
}): ReactNode {
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('share.sms.previousPart')}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('share.sms.nextPart')}
        onPress={() => onMove(1)}
      />
    </>
  );
}

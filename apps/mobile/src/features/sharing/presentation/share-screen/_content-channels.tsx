import type { ExchangeContent } from '@northing/formats';
import { type ReactNode, useMemo, useState } from 'react';

import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';

import { buildContentText } from '../../domain/message-text';
import { type Channel, ChannelControl } from '../channels/channel-control';
import { FileChannel } from '../channels/file-channel';
import { MailChannel } from '../channels/mail-channel';
import { SmsChannel } from '../channels/sms-channel';
import { summarizeContent } from '../summarize-content';

export function ContentChannels({
  content,
}: {
  readonly content: ExchangeContent;
}): ReactNode {
  const [channel, setChannel] = useState<Channel>('sms');
  const text = useMemo(() => buildContentText(content), [content]);
  const summary = describeContent(content);
  const label = <SectionLabel text={summary} />;

  function getHint(textChannel: 'sms' | 'mail'): string {
    const hint = t(`share.${textChannel}.hint`);
    return content.tracks.length > 0
      ? `${hint} ${t(`share.${textChannel}.trackHint`)}`
      : hint;
  }

  return (
    <>
      <ChannelControl
        channels={['sms', 'mail', 'file']}
        selectedChannel={channel}
        onChange={setChannel}
      />
      {channel === 'sms' && (
        <SmsChannel text={text} hint={getHint(channel)}>
          {label}
        </SmsChannel>
      )}
      {channel === 'mail' && (
        <MailChannel
          subject={t('share.mail.subject', { summary })}
          text={text}
          hint={getHint(channel)}
          content={content}
        >
          {label}
        </MailChannel>
      )}
      {channel === 'file' && (
        <FileChannel content={content}>{label}</FileChannel>
      )}
    </>
  );
}

/** Returns the name of a single item, or the counts of several. */
function describeContent(content: ExchangeContent): string {
  const [first, second] = [
    ...content.objects,
    ...content.routes,
    ...content.tracks,
  ];
  return first && !second ? first.name : summarizeContent(content);
}

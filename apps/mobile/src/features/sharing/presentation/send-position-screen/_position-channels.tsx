import { formatAge } from '@northing/client';
import { MAX_NAME_LENGTH } from '@northing/protocol';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { Card } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { TextField } from '@/core/components/text-field';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

import { buildPositionText } from '../../domain/message-text';
import { type Channel, ChannelControl } from '../channels/channel-control';
import { MailChannel } from '../channels/mail-channel';
import { SmsChannel } from '../channels/sms-channel';
import { useSharingFeature, useSharingState } from '../sharing-context';

export function PositionChannels({ fix }: { readonly fix: Fix }): ReactNode {
  const { toasts } = useCore();
  const { setSenderName } = useSharingFeature();
  const senderName = useSharingState((state) => state.senderName);
  const accountName = useAccount()?.name;
  const access = useLocationState((state) => state.access);
  const [channel, setChannel] = useState<Channel>('sms');
  const oldFixAge = useTimeSelector((nowMs) =>
    isFixFresh(fix, nowMs) ? null : formatAge(nowMs - fix.timeMs)
  );

  const name =
    senderName.trim() || accountName || t('sendPosition.defaultName');
  const text = buildPositionText({ name, fix, oldFixAge });
  const hint = t('sendPosition.hint');
  const fields = (
    <>
      {access !== null && access !== 'granted' && (
        <Card>
          <LocationAccessNotice access={access} />
        </Card>
      )}
      {oldFixAge !== null && (
        <Card>
          <Notice
            icon={TriangleAlert}
            color="warning"
            message={t('sendPosition.oldFix', { age: oldFixAge })}
          />
        </Card>
      )}
      <TextField
        label={t('sendPosition.name')}
        value={senderName}
        placeholder={accountName ?? t('sendPosition.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(value) => toasts.reportFailure(setSenderName(value))}
      />
    </>
  );

  return (
    <>
      <ChannelControl
        channels={['sms', 'mail']}
        selectedChannel={channel}
        onChange={setChannel}
      />
      {channel === 'sms' ? (
        <SmsChannel text={text} hint={hint}>
          {fields}
        </SmsChannel>
      ) : (
        <MailChannel
          subject={t('sendPosition.subject')}
          text={text}
          hint={hint}
        >
          {fields}
        </MailChannel>
      )}
    </>
  );
}

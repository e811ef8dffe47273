import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

export type Channel = 'sms' | 'mail' | 'file';

interface ChannelControlProps {
  readonly channels: readonly Channel[];
  readonly selectedChannel: Channel;
  readonly onChange: (channel: Channel) => void;
}

export function ChannelControl({
  channels,
  selectedChannel,
  onChange,
}: ChannelControlProps): ReactNode {
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('share.channel')}
        values={channels}
        selectedValue={selectedChannel}
        getLabel={(channel) => t(`share.channel.${channel}`)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.md } });

import { palettes, spacing } from '@northing/design';
import { formatInviteCode } from '@northing/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { formatCount, t } from '@/core/i18n/translate';
import { useThemeName } from '@/core/theme/theme-context';

import { useGroupState } from '../group-context';

/** The share of the window's shorter side that the QR code takes. */
const QR_SIZE_RATIO = 0.7;
const MAX_QR_SIZE_DP = 440;

interface InviteCardProps {
  readonly link: string;
  readonly code: string;
}

export function InviteCard({ link, code }: InviteCardProps): ReactNode {
  const memberCount = useGroupState(({ roster }) => roster?.members.length);

  return (
    <Card isPadded style={styles.card}>
      <InviteQrCode link={link} />
      <Text variant="readout" selectable style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      <Text variant="secondary" color="secondaryText" style={styles.centered}>
        {t('group.inviteInstructions')}
      </Text>
      {memberCount !== undefined && (
        <Text variant="secondaryStrong" isTabular style={styles.centered}>
          {formatCount('group.memberCount', memberCount)}
        </Text>
      )}
    </Card>
  );
}

/** Scanners need dark modules on a lighter ground in every theme. */
function InviteQrCode({ link }: { readonly link: string }): ReactNode {
  const isNight = useThemeName() === 'night';
  const { width, height } = useWindowDimensions();

  return (
    <View accessible role="img" aria-label={t('group.inviteQr')}>
      <QrCode
        value={link}
        size={Math.min(Math.min(width, height) * QR_SIZE_RATIO, MAX_QR_SIZE_DP)}
        quietZone={spacing.lg}
        color={palettes.night.background}
        backgroundColor={isNight ? palettes.night.text : palettes.light.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { letterSpacing: 1, textAlign: 'center' },
  centered: { textAlign: 'center' },
});

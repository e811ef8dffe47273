import { getReportFreshness } from '@northing/client';
import { radius, sizes, spacing } from '@northing/design';
import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Panel } from '@/core/components/panel';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import {
  useAccount,
  useWasSessionRevoked,
} from '@/features/account/presentation/account-context';

import { CONNECTION_APPEARANCE } from './connection-appearance';
import { useGroupFeature, useGroupState, useIsSharing } from './group-context';
import { useServerTimeSelector } from './use-report-age';

/** The connection's status on the map, for a user who is in a group. */
export function ConnectionChip(): ReactNode {
  const palette = usePalette();
  const group = useAccount()?.group;
  const status = useGroupState((state) => state.connection.status);
  const isSharing = useIsSharing();
  const wasSessionRevoked = useWasSessionRevoked();
  if (wasSessionRevoked) return <SignInChip />;
  if (!group) return null;

  return (
    <Panel cornerRadius={radius.sheet} style={styles.panel}>
      <Touchable style={styles.chip} onPress={() => router.navigate('/group')}>
        {status === 'live' ? (
          <View style={[styles.dot, { backgroundColor: palette.success }]} />
        ) : (
          <Icon {...CONNECTION_APPEARANCE[status]} size={sizes.smallIcon} />
        )}
        <Text variant="secondaryStrong">
          {t(`connection.status.${status}`)}
        </Text>
        {isSharing && (
          <View accessible role="img" aria-label={t('group.sharingIndicator')}>
            <Icon icon={RadioTower} color="team" size={sizes.smallIcon} />
          </View>
        )}
        {status === 'live' && <ReportingCount />}
      </Touchable>
    </Panel>
  );
}

function SignInChip(): ReactNode {
  return (
    <Panel cornerRadius={radius.sheet} style={styles.panel}>
      <Touchable style={styles.chip} onPress={() => router.navigate('/server')}>
        <Icon {...CONNECTION_APPEARANCE.disconnected} size={sizes.smallIcon} />
        <Text variant="secondaryStrong">{t('connection.signedOut')}</Text>
      </Touchable>
    </Panel>
  );
}

function ReportingCount(): ReactNode {
  const { store } = useGroupFeature();
  const members = useGroupState((state) => state.roster)?.members ?? [];
  const freshCount = useServerTimeSelector(
    (nowMs) =>
      members.filter(({ userId }) => {
        const report = store.getState().reportsByEntityId.get(userId);
        return report && getReportFreshness(report, nowMs) === 'fresh';
      }).length
  );
  if (members.length === 0) return null;

  return (
    <Text variant="secondary" color="secondaryText" isTabular>
      {t('connection.reportingCount', {
        freshCount,
        memberCount: members.length,
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  dot: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radius.round,
  },
});

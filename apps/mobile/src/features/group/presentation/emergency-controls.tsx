import { sizes, spacing } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Panel } from '@/core/components/panel';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useAccount } from '@/features/account/presentation/account-context';

import { useEmergencyState } from './group-context';
import { useEmergencySummary } from './use-emergency-summary';
import { useGoTo } from './use-go-to';

function openEmergencyScreen(): void {
  router.navigate('/emergency');
}

/** Opens the Emergency screen from the map, for a user who is in a group. */
export function EmergencyButton(): ReactNode {
  if (!useAccount()?.group) return null;

  return (
    <Panel style={styles.buttonPanel}>
      <Touchable
        aria-label={t('emergency.title')}
        style={styles.button}
        onPress={openEmergencyScreen}
      >
        <Text variant="secondaryStrong" color="danger" allowFontScaling={false}>
          {t('emergency.sos')}
        </Text>
      </Touchable>
    </Panel>
  );
}

/** Shows the newest emergency on the map until it is cancelled. */
export function EmergencyBanner(): ReactNode {
  const [newest, ...others] = useEmergencyState().emergencies;
  return newest && <Banner emergency={newest} otherCount={others.length} />;
}

interface BannerProps {
  readonly emergency: MapObject;
  readonly otherCount: number;
}

function Banner({ emergency, otherCount }: BannerProps): ReactNode {
  const { danger } = usePalette();
  const { title, detail, target } = useEmergencySummary(emergency);
  const goTo = useGoTo();

  return (
    <Panel isOpaque style={[styles.banner, { backgroundColor: danger }]}>
      <Touchable style={styles.summary} onPress={openEmergencyScreen}>
        <Icon icon={Siren} color="onAccent" />
        <View style={styles.texts}>
          <Text
            role="alert"
            variant="heading"
            color="onAccent"
            numberOfLines={2}
          >
            {otherCount > 0
              ? t('emergency.withOthers', { title, otherCount })
              : title}
          </Text>
          <Text
            variant="secondary"
            color="onAccent"
            numberOfLines={3}
            isTabular
          >
            {detail}
          </Text>
        </View>
      </Touchable>
      {target && (
        <Touchable
          style={[styles.button, styles.goTo]}
          onPress={() => goTo(target)}
        >
          <Icon icon={Navigation} color="onAccent" />
          <Text variant="label" color="onAccent">
            {t('group.goTo')}
          </Text>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttonPanel: { position: 'absolute', top: spacing.sm, left: 0 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.mapButton,
    minHeight: sizes.mapButton,
  },
  banner: {
    flexDirection: 'row',
    maxWidth: sizes.mapPanelWidth,
    marginBottom: spacing.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  goTo: { gap: sizes.outline, paddingHorizontal: spacing.lg },
});

import { type ColorName, sizes, spacing } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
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
import type { LabeledAction } from '@/core/toasts/toasts';
import { useAccount } from '@/features/account/presentation/account-context';

import { useEmergencyState, useGroupFeature } from './group-context';
import { useEmergencySummary } from './use-emergency-summary';
import { useGoTo } from './use-go-to';
import { useInterruptionText } from './use-interruption-text';

/** Fits the age and the accuracy of a position at 320 dp with large text. */
const MAX_DETAIL_LINE_COUNT = 7;

/** Opens the Emergency screen from the map, for a user who is in a group. */
export function EmergencyButton(): ReactNode {
  if (!useAccount()?.group) return null;

  return (
    <Panel>
      <Touchable
        aria-label={t('emergency.title')}
        style={styles.button}
        onPress={() => router.navigate('/emergency?raise=true')}
      >
        <Text variant="secondaryStrong" color="danger" allowFontScaling={false}>
          {t('emergency.sos')}
        </Text>
      </Touchable>
    </Panel>
  );
}

/** Shows the newest emergency on the map, and an interruption of the own one. */
export function EmergencyBanner(): ReactNode {
  const { confirmInterruption } = useGroupFeature();
  const [newest, ...others] = useEmergencyState().emergencies;
  const interruptionText = useInterruptionText();

  return (
    <>
      {newest && <ActiveBanner emergency={newest} otherCount={others.length} />}
      {interruptionText && (
        <Banner
          {...interruptionText}
          icon={BellOff}
          color="warning"
          action={{
            icon: Check,
            label: t('emergency.interruption.confirm'),
            onPress: confirmInterruption,
          }}
        />
      )}
    </>
  );
}

interface ActiveBannerProps {
  readonly emergency: MapObject;
  readonly otherCount: number;
}

function ActiveBanner({ emergency, otherCount }: ActiveBannerProps): ReactNode {
  const { title, detail, target } = useEmergencySummary(emergency);
  const goTo = useGoTo();

  return (
    <Banner
      icon={Siren}
      color="danger"
      title={
        otherCount > 0
          ? t('emergency.withOthers', { title, otherCount })
          : title
      }
      detail={detail}
      action={
        target && {
          icon: Navigation,
          label: t('group.goTo'),
          onPress: () => goTo(target),
        }
      }
    />
  );
}

interface BannerProps {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly title: string;
  readonly detail: string;
  readonly action: (LabeledAction & { readonly icon: LucideIcon }) | null;
}

function Banner({
  icon,
  color,
  title,
  detail,
  action,
}: BannerProps): ReactNode {
  const backgroundColor = usePalette()[color];

  return (
    <Panel isOpaque style={[styles.banner, { backgroundColor }]}>
      <Touchable
        aria-label={`${title}, ${detail}`}
        style={styles.summary}
        onPress={() => router.navigate('/emergency')}
      >
        <Icon icon={icon} color="onAccent" />
        <View style={styles.texts}>
          <Text role="alert" variant="heading" color="onAccent">
            {title}
          </Text>
          <Text
            variant="secondary"
            color="onAccent"
            numberOfLines={MAX_DETAIL_LINE_COUNT}
            isTabular
          >
            {detail}
          </Text>
        </View>
      </Touchable>
      {action && (
        <Touchable
          style={[styles.button, styles.action]}
          onPress={action.onPress}
        >
          <Icon icon={action.icon} color="onAccent" />
          <Text variant="label" color="onAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.mapButton,
    minHeight: sizes.mapButton,
  },
  banner: { flexDirection: 'row' },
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
  action: { gap: sizes.outline, paddingHorizontal: spacing.lg },
});

import { type ColorName, radius, sizes, spacing } from '@northing/design';
import { formatDistance } from '@northing/geo';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/core/components/divider';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { calculateRemainingDistanceM } from '../../domain/arrival-estimate';
import {
  getNextWaypoint,
  getPreviousWaypoint,
  type Guidance,
  hasRoute,
  reverseDirection,
  targetNextWaypoint,
  targetPreviousWaypoint,
} from '../../domain/guidance';
import { useRoutesFeature } from '../routes-context';

interface GuidanceProps {
  readonly guidance: Guidance;
}

export function GuidanceOptions({ guidance }: GuidanceProps): ReactNode {
  const { toasts } = useCore();
  const { startGuidance, updateGuidance, stopGuidance } =
    useRoutesFeature().guidanceController;

  function stopWithUndo(): void {
    stopGuidance();
    toasts.showMessage(t('guidance.ended'), {
      label: t('common.undo'),
      onPress: () => void startGuidance(guidance),
    });
  }

  return (
    <>
      <Divider />
      {hasRoute(guidance) && <RouteProgress guidance={guidance} />}
      <View style={styles.options}>
        {hasRoute(guidance) && (
          <>
            <OptionButton
              icon={SkipBack}
              label={t('guidance.previous')}
              isDisabled={getPreviousWaypoint(guidance) === null}
              onPress={() => updateGuidance(targetPreviousWaypoint)}
            />
            <OptionButton
              icon={SkipForward}
              label={t('guidance.skip')}
              isDisabled={getNextWaypoint(guidance) === null}
              onPress={() => updateGuidance(targetNextWaypoint)}
            />
            <OptionButton
              icon={ArrowUpDown}
              label={t('guidance.reverse')}
              onPress={() => updateGuidance(reverseDirection)}
            />
          </>
        )}
        <OptionButton
          icon={X}
          color="danger"
          label={t('guidance.end')}
          onPress={stopWithUndo}
        />
      </View>
    </>
  );
}

function RouteProgress({ guidance }: GuidanceProps): ReactNode {
  const fix = useFreshFix();
  const units = useSetting('units');
  const distance =
    fix && formatDistance(calculateRemainingDistanceM(guidance, fix), units);

  return (
    <Text variant="secondary" color="secondaryText" style={styles.progress}>
      {guidance.name}
      {distance !== null && ` · ${t('guidance.remaining', { distance })}`}
    </Text>
  );
}

interface OptionButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

function OptionButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: OptionButtonProps): ReactNode {
  const { fieldFill } = usePalette();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, { backgroundColor: fieldFill }]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});

import { applyAlpha, radius, spacing } from '@northing/design';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, Vibration, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

const HOLD_DURATION_MS = 2000;
const RING_SIZE_DP = 216;
const BUTTON_SIZE_DP = 160;
const ICON_SIZE_DP = 48;
const RING_ALPHA = 0.12;
const PROGRESS_ALPHA = 0.45;

/** Its ring fills while it is held. A tap or a released hold does nothing. */
export function HoldButton({
  onHold,
}: {
  readonly onHold: () => void;
}): ReactNode {
  const { danger } = usePalette();
  const [isHeld, setIsHeld] = useState(false);
  const progressStyle = useAnimatedStyle(() => {
    const scale = isHeld
      ? withTiming(1, {
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        })
      : withTiming(BUTTON_SIZE_DP / RING_SIZE_DP);
    return { transform: [{ scale }] };
  }, [isHeld]);

  function completeHold(): void {
    Vibration.vibrate();
    onHold();
  }

  // `onLongPress` is cancelled without an event when the finger moves by 10 dp.
  const handleTimeout = useEffectEvent(completeHold);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(() => handleTimeout(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={t('emergency.raise')}
        // A screen reader offers this action in place of the hold.
        accessibilityActions={[{ name: 'raise', label: t('emergency.raise') }]}
        onAccessibilityAction={completeHold}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        style={[
          styles.circle,
          styles.ring,
          { backgroundColor: applyAlpha(danger, RING_ALPHA) },
        ]}
      >
        <Animated.View
          style={[
            styles.circle,
            styles.progress,
            { backgroundColor: applyAlpha(danger, PROGRESS_ALPHA) },
            progressStyle,
          ]}
        />
        <View
          style={[styles.circle, styles.button, { backgroundColor: danger }]}
        >
          <Icon icon={Siren} color="onAccent" size={ICON_SIZE_DP} />
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {t('emergency.sos')}
          </Text>
        </View>
      </Pressable>
      <Text variant="heading" style={styles.instruction}>
        {t(isHeld ? 'emergency.keepHolding' : 'emergency.holdInstruction')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  ring: { width: RING_SIZE_DP, height: RING_SIZE_DP },
  progress: { position: 'absolute', inset: 0 },
  button: { width: BUTTON_SIZE_DP, height: BUTTON_SIZE_DP },
  instruction: { textAlign: 'center' },
});

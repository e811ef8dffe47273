import { radius, sizes } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import { useSetting, useUpdateSettings } from '../settings-context';
import { SettingRow } from './_setting-row';

const INTERVAL_STEPS_SEC = [5, 10, 15, 30, 60, 120, 180, 300];

function formatInterval(intervalSec: number): string {
  return intervalSec % 60 === 0
    ? t('settings.sendInterval.minutes', { count: intervalSec / 60 })
    : t('settings.sendInterval.seconds', { count: intervalSec });
}

export function SendIntervalSetting(): ReactNode {
  const intervalSec = useSetting('sendIntervalSec');

  return (
    <SettingRow
      label={t('settings.sendInterval')}
      hint={t('settings.sendInterval.hint')}
    >
      <View style={styles.stepper}>
        <StepButton
          icon={Minus}
          label={t('settings.sendInterval.decrease')}
          sendIntervalSec={INTERVAL_STEPS_SEC.findLast(
            (step) => step < intervalSec
          )}
        />
        <Text aria-live="polite" variant="readout" isTabular>
          {formatInterval(intervalSec)}
        </Text>
        <StepButton
          icon={Plus}
          label={t('settings.sendInterval.increase')}
          sendIntervalSec={INTERVAL_STEPS_SEC.find(
            (step) => step > intervalSec
          )}
        />
      </View>
    </SettingRow>
  );
}

interface StepButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  /** The value that a press stores; `undefined` disables the button. */
  readonly sendIntervalSec: number | undefined;
}

function StepButton({
  icon,
  label,
  sendIntervalSec,
}: StepButtonProps): ReactNode {
  const { fieldFill } = usePalette();
  const updateSettings = useUpdateSettings();

  return (
    <Touchable
      aria-label={label}
      disabled={sendIntervalSec === undefined}
      onPress={() => updateSettings({ sendIntervalSec })}
      style={[styles.button, { backgroundColor: fieldFill }]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '25%',
    height: sizes.touchTarget,
    borderRadius: radius.control,
  },
});

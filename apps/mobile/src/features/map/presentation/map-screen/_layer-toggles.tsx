import { radius, sizes, spacing } from '@northing/design';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useIsStackedLayout } from '@/core/use-window-size';
import {
  LAYER_SETTING_NAMES,
  type LayerSettingName,
} from '@/features/settings/domain/settings';
import {
  useSetting,
  useUpdateSettings,
} from '@/features/settings/presentation/settings-context';

export function LayerToggles(): ReactNode {
  return (
    <View style={styles.toggles}>
      {LAYER_SETTING_NAMES.map((name) => (
        <LayerToggle key={name} name={name} />
      ))}
    </View>
  );
}

function LayerToggle({ name }: { readonly name: LayerSettingName }): ReactNode {
  const { primary, fieldFill } = usePalette();
  const isOn = useSetting(name);
  const updateSettings = useUpdateSettings();
  const width = useIsStackedLayout() ? '100%' : '47%';
  const color = isOn ? 'onAccent' : 'text';

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => updateSettings({ [name]: !isOn })}
      style={[
        styles.toggle,
        { width, backgroundColor: isOn ? primary : fieldFill },
      ]}
    >
      <Icon icon={isOn ? Eye : EyeOff} color={color} size={sizes.smallIcon} />
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {t(`map.layer.${name}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { flexShrink: 1 },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});

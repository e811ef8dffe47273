import type { ReactNode } from 'react';

import { SegmentedControl } from '@/core/components/segmented-control';

import type { Settings } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../settings-context';
import { SettingRow } from './_setting-row';

type ChoiceName =
  'coordFormat' | 'units' | 'northReference' | 'theme' | 'menuStyle';

interface ChoiceSettingProps<Name extends ChoiceName> {
  readonly name: Name;
  readonly label: string;
  readonly values: readonly Settings[Name][];
  readonly getLabel: (value: Settings[Name]) => string;
  readonly getHint: (selectedValue: Settings[Name]) => string;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  getHint,
  ...controlProps
}: ChoiceSettingProps<Name>): ReactNode {
  const selectedValue = useSetting(name);
  const updateSettings = useUpdateSettings();

  return (
    <SettingRow label={controlProps.label} hint={getHint(selectedValue)}>
      <SegmentedControl
        {...controlProps}
        selectedValue={selectedValue}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </SettingRow>
  );
}

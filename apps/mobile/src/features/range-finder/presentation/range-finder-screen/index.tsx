import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { DeviceSection } from './_device-section';
import { PairingSection } from './_pairing-section';
import { TypedReadingForm } from './_typed-reading-form';

export function RangeFinderScreen(): ReactNode {
  const { setInputMode } = useRangeFinderFeature();
  const inputMode = useRangeFinderState((state) => state.inputMode);
  const device = useRangeFinderState((state) => state.pairedDevice);
  const deviceContent = device ? (
    <DeviceSection device={device} />
  ) : (
    <PairingSection />
  );

  return (
    <ScrollScreen title={t('rangeFinder.title')}>
      <SegmentedControl
        label={t('rangeFinder.mode')}
        values={['device', 'typed']}
        selectedValue={inputMode}
        getLabel={(mode) => t(`rangeFinder.mode.${mode}`)}
        onChange={setInputMode}
      />
      {inputMode === 'typed' ? <TypedReadingForm /> : deviceContent}
    </ScrollScreen>
  );
}

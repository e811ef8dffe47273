import { spacing } from '@northing/design';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { useFontScale } from '@/core/theme/font-scale';

import type { Guidance } from '../../domain/guidance';
import { useGuidanceState } from '../routes-context';
import { ArrivalNotice } from './_arrival-notice';
import { DirectionArrow } from './_direction-arrow';
import { GuidanceFigures } from './_guidance-figures';
import { GuidanceOptions } from './_guidance-options';
import { OvershootQuestion } from './_overshoot-question';
import { TargetCaption } from './_target-caption';
import { TargetReadout } from './_target-readout';

/** In a lower window, the figures appear only with the options. */
const MIN_FIGURES_WINDOW_HEIGHT = 640;

/** In a narrower window, the caption, the distance and the bearing are stacked. */
const MIN_ROW_WINDOW_WIDTH = 360;

export function GuidancePanel(): ReactNode {
  const guidance = useGuidanceState((state) => state.guidance);
  if (guidance === null) return null;

  return (
    <Panel style={styles.panel}>
      {guidance.status === 'arrived' ? (
        <ArrivalNotice guidance={guidance} />
      ) : (
        // The key collapses the options when the overshoot question appears.
        <ActiveGuidance
          key={String(guidance.status === 'overshot')}
          guidance={guidance}
        />
      )}
    </Panel>
  );
}

function ActiveGuidance({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isTallWindow = height / fontScale >= MIN_FIGURES_WINDOW_HEIGHT;
  const isStacked = width / fontScale < MIN_ROW_WINDOW_WIDTH;

  return (
    <>
      <View style={styles.summary}>
        {isStacked && <TargetCaption guidance={guidance} />}
        <View style={styles.header}>
          <DirectionArrow guidance={guidance} />
          <View style={styles.target}>
            {!isStacked && <TargetCaption guidance={guidance} />}
            <TargetReadout guidance={guidance} isStacked={isStacked} />
          </View>
          <IconButton
            icon={isExpanded ? ChevronUp : Ellipsis}
            label={t('guidance.options')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </View>
      {(isTallWindow || isExpanded) && <GuidanceFigures guidance={guidance} />}
      {isExpanded && <GuidanceOptions guidance={guidance} />}
      {guidance.status === 'overshot' && !isExpanded && (
        <OvershootQuestion guidance={guidance} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md },
  summary: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  target: { flex: 1 },
});

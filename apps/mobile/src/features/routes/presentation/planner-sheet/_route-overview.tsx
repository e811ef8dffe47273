import { sizes, spacing } from '@northing/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useIsShortWindow } from '@/core/use-window-size';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  getDraftName,
  type RouteDraft,
  undoWaypointChange,
} from '../../domain/route-draft';
import { formatRouteSummary } from '../route-text';
import { useRoutesFeature } from '../routes-context';
import { WaypointList } from './_waypoint-list';

interface RouteOverviewProps {
  readonly draft: RouteDraft;
  /** A hidden overview stays mounted, which keeps the list's rows and offset. */
  readonly isVisible: boolean;
}

export function RouteOverview({
  draft,
  isVisible,
}: RouteOverviewProps): ReactNode {
  const { updateDraft, showDetails } = useRoutesFeature().planner;
  const units = useSetting('units');
  const isShortWindow = useIsShortWindow();
  const { waypoints } = draft;
  const [isListOpen, setIsListOpen] = useState(!isShortWindow);

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.overview, !isVisible && styles.collapsed]}
    >
      <View style={styles.row}>
        <Touchable style={styles.summary} onPress={showDetails}>
          <View style={styles.row}>
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {getDraftName(draft)}
            </Text>
            <Icon icon={Pencil} color="secondaryText" size={spacing.lg} />
          </View>
          <Text variant="secondary" color="secondaryText" isTabular>
            {waypoints.length === 0 && !isListOpen
              ? t('routes.planner.addHint')
              : formatRouteSummary(waypoints, units)}
          </Text>
        </Touchable>
        {draft.undoStack.length > 0 && (
          <IconButton
            icon={Undo2}
            label={t('routes.planner.undo')}
            onPress={() => updateDraft(undoWaypointChange)}
          />
        )}
        <IconButton
          icon={isListOpen ? ChevronDown : List}
          label={t(`routes.planner.${isListOpen ? 'hide' : 'show'}Waypoints`)}
          onPress={() => setIsListOpen(!isListOpen)}
        />
      </View>
      {isListOpen && <WaypointList waypoints={waypoints} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  // `display: 'none'` would destroy the native views and their measurements.
  collapsed: { height: 0, marginBottom: -spacing.md, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
});

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { spacing } from '@northing/design';
import { formatCoordinate } from '@northing/geo';
import { MAX_NAME_LENGTH } from '@northing/protocol';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  type DraftWaypoint,
  removeWaypoint,
  renameWaypoint,
} from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';

export function WaypointForm({
  waypoint,
}: {
  readonly waypoint: DraftWaypoint;
}): ReactNode {
  const { updateDraft, showOverview } = useRoutesFeature().planner;
  const coordFormat = useSetting('coordFormat');
  const { key } = waypoint;

  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label={t('routes.planner.waypointName')}
        hint={formatCoordinate(waypoint, coordFormat)}
        value={waypoint.name}
        placeholder={t('routes.planner.waypointNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) =>
          updateDraft((draft) => renameWaypoint(draft, { key, name }))
        }
        onSubmitEditing={showOverview}
      />
      <View style={styles.actions}>
        <IconButton
          variant="square"
          icon={Trash}
          color="danger"
          label={t('routes.planner.removeWaypoint')}
          onPress={() => {
            showOverview();
            updateDraft((draft) => removeWaypoint(draft, key));
          }}
        />
        <Button
          label={t('routes.planner.done')}
          style={styles.done}
          onPress={showOverview}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  done: { flex: 1 },
});

import { MAX_OVERLAY_FONT_SCALE, spacing } from '@northing/design';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { MaxFontScaleContext } from '@/core/theme/font-scale';
import { useFreshFix } from '@/features/location/presentation/location-context';

import {
  pickPosition,
  removeVertex,
  undoVertexChange,
} from '../../domain/edit-vertices';
import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { useGeometrySummary } from '../use-geometry-summary';

interface PositionPickerProps {
  readonly draft: ObjectDraft;
  readonly onDone: () => void;
}

/** Replaces the form with a few controls, to leave most of the map in view. */
export function PositionPicker({
  draft,
  onDone,
}: PositionPickerProps): ReactNode {
  const { updateDraft } = useObjectsFeature().editor;
  const summary = useGeometrySummary(draft);
  const fix = useFreshFix();
  const isPoint = draft.kind === 'point';

  return (
    <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
      <View>
        <Text variant="heading" isTabular>
          {summary}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {t(isPoint ? 'objects.picker.pointHint' : 'objects.picker.shapeHint')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="square"
          icon={Undo2}
          label={t('objects.vertex.undo')}
          onPress={() => updateDraft(undoVertexChange)}
        />
        {!isPoint && (
          <IconButton
            variant="square"
            icon={Minus}
            color="danger"
            label={t('objects.vertex.remove')}
            onPress={() => updateDraft(removeVertex)}
          />
        )}
        {fix !== null && (
          <IconButton
            variant="square"
            icon={LocateFixed}
            label={t('objects.vertex.ownPosition')}
            onPress={() => updateDraft((current) => pickPosition(current, fix))}
          />
        )}
        <Button
          label={t('objects.picker.done')}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  doneButton: { flexGrow: 1 },
});

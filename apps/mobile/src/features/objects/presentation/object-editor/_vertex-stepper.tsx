import { spacing } from '@northing/design';
import { MIN_VERTEX_COUNTS } from '@northing/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsStackedLayout } from '@/core/use-window-size';

import { removeVertex, selectVertex } from '../../domain/edit-vertices';
import type { ObjectDraft } from '../../domain/object-draft';
import { useObjectsFeature } from '../objects-context';
import { useGeometrySummary } from '../use-geometry-summary';

interface VertexStepperProps {
  readonly draft: ObjectDraft;
  readonly onOpenPicker: () => void;
}

/** The size of a shape, and the buttons that select and remove a vertex. */
export function VertexStepper({
  draft,
  onOpenPicker,
}: VertexStepperProps): ReactNode {
  const { updateDraft, commitCoordinateText } = useObjectsFeature().editor;
  const summary = useGeometrySummary(draft);
  const isStacked = useIsStackedLayout();
  const { kind, coords, vertexIndex } = draft;
  const isComplete = coords.length >= MIN_VERTEX_COUNTS[kind];
  const isLast = vertexIndex >= coords.length - 1;

  function moveSelection(offset: number): void {
    if (!commitCoordinateText()) return;
    updateDraft((current) => selectVertex(current, vertexIndex + offset));
  }

  return (
    <View style={styles.row}>
      <View style={isStacked ? styles.stackedSummary : styles.summary}>
        {isComplete ? (
          <Text variant="secondaryStrong" isTabular style={styles.size}>
            {summary}
          </Text>
        ) : (
          <Button
            variant="plain"
            label={t('objects.vertex.draw')}
            onPress={onOpenPicker}
          />
        )}
      </View>
      <IconButton
        icon={Minus}
        color="danger"
        label={t('objects.vertex.remove')}
        onPress={() => updateDraft(removeVertex)}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('objects.vertex.previous')}
        onPress={() => moveSelection(-1)}
      />
      <IconButton
        icon={isLast ? Plus : ChevronRight}
        label={t(isLast ? 'objects.vertex.add' : 'objects.vertex.next')}
        onPress={() => moveSelection(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: { flex: 1, alignItems: 'flex-start' },
  stackedSummary: { width: '100%' },
  size: { marginLeft: spacing.xs },
});

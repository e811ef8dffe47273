import { spacing } from '@northing/design';
import { FlashList } from '@shopify/flash-list';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card, CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { formatCount, t } from '@/core/i18n/translate';

import { RecordButton } from '../record-button';
import { RecordingRow } from '../recording-row';
import { useRecorderState, useTracksState } from '../tracks-context';
import { useRecorderActions } from '../use-recorder-actions';
import { TrackRow } from './_track-row';

export function TracksScreen(): ReactNode {
  const { startRecording } = useRecorderActions();
  const hasRecording = useRecorderState((state) => state.recording !== null);
  const tracksById = useTracksState((state) => state.tracksById);
  const tracks = useMemo(
    () =>
      [...tracksById.values()].sort(
        (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)
      ),
    [tracksById]
  );
  const startAction = {
    label: t('tracks.recorder.start'),
    onPress: startRecording,
  };

  if (tracks.length === 0 && !hasRecording) {
    return (
      <ScrollScreen title={t('tracks.title')}>
        <EmptyState
          icon={Footprints}
          title={t('tracks.empty.title')}
          message={t('tracks.empty.message')}
          action={startAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('tracks.title')}>
      <FlashList
        data={tracks}
        keyExtractor={({ id }) => id}
        // The default would scroll a newly saved track out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasRecording ? (
              <Card>
                <RecordingRow trailing={<RecordButton />} />
              </Card>
            ) : (
              <Button icon={Footprints} {...startAction} />
            )}
            {tracks.length > 0 && (
              <SectionLabel text={formatCount('tracks.count', tracks.length)} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={tracks.length}>
            <TrackRow track={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

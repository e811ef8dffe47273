import { spacing } from '@northing/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { RecordingRow } from '@/features/tracks/presentation/recording-row';
import { TrackRow } from '@/features/tracks/presentation/track-row';
import {
  useRecorderState,
  useShownTrack,
  useTracksFeature,
  useTracksState,
} from '@/features/tracks/presentation/tracks-context';

import { useMapScreenState } from '../../map-context';

export function TrackRows(): ReactNode {
  const hasRecording = useRecorderState((state) => state.recording !== null);
  // The selection's row takes the shown track's space on a small phone.
  const hasSelection = useMapScreenState((state) => state.selection !== null);

  return (
    <>
      {!hasSelection && <ShownTrackRow />}
      <RecordingRow />
      {hasRecording && <Divider />}
    </>
  );
}

function ShownTrackRow(): ReactNode {
  const { hideTrack } = useTracksFeature();
  const shownTrack = useShownTrack();
  const track = useTracksState(
    ({ tracksById }) => shownTrack && tracksById.get(shownTrack.id)
  );
  if (!track) return null;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.summary}>
          <TrackRow track={track} hasChevron={false} />
        </View>
        <IconButton
          variant="plain"
          icon={X}
          label={t('tracks.hide')}
          onPress={hideTrack}
        />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, marginRight: -spacing.lg },
});

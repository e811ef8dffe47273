import { sizes, spacing } from '@northing/design';
import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/core/components/divider';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useIsShortWindow } from '@/core/use-window-size';
import { openTrackScreen } from '@/features/tracks/presentation/open-track-screen';
import { RecordingRow } from '@/features/tracks/presentation/recording-row';
import {
  useRecorderState,
  useShownTrack,
  useTracksFeature,
  useTracksState,
} from '@/features/tracks/presentation/tracks-context';

import { useSelectedItem } from '../../use-selected-item';

export function TrackRows(): ReactNode {
  const hasRecording = useRecorderState((state) => state.recording !== null);
  const hasSelection = useSelectedItem() !== null;
  const isShortWindow = useIsShortWindow();
  // The stop button still shows that a track is being recorded.
  if (hasSelection && isShortWindow) return null;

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
        <Touchable
          style={styles.link}
          onPress={() => openTrackScreen(track.id)}
        >
          <Icon icon={Footprints} color="track" />
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {track.name}
          </Text>
        </Touchable>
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
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
  name: { flex: 1 },
});

import { spacing } from '@northing/design';
import { router } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';

import type { TrackSummary } from '../../domain/track';
import { useTrackActions } from '../use-track-actions';

export function ActionRow({
  track,
}: {
  readonly track: TrackSummary;
}): ReactNode {
  const { showTrackOnMap, isLoadingTrack, deleteTrackWithUndo } =
    useTrackActions();

  async function handleDelete(): Promise<void> {
    if (await deleteTrackWithUndo(track)) router.back();
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('tracks.show')}
        isDisabled={track.pointCount === 0}
        isPending={isLoadingTrack}
        onPress={() => showTrackOnMap(track)}
        style={styles.mainButton}
      />
      {/* With large text, the two buttons wrap together. */}
      <View style={styles.iconButtons}>
        {track.pointCount > 0 && (
          <IconButton
            variant="square"
            icon={ShareIcon}
            label={t('share.title')}
            onPress={() => openShareScreen(track.id)}
          />
        )}
        <IconButton
          variant="square"
          icon={Trash}
          color="danger"
          label={t('common.delete')}
          onPress={handleDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  mainButton: { flexGrow: 1 },
  iconButtons: { flexDirection: 'row', gap: spacing.sm },
});

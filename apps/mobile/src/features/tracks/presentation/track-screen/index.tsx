import { router, useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import { PublishButton } from '@/features/account/presentation/publish-button';

import { useTracksState } from '../tracks-context';
import { ActionRow } from './_action-row';
import { AltitudeCard } from './_altitude-card';
import { FiguresCard } from './_figures-card';
import { NameField } from './_name-field';

export function TrackScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useTracksState((state) => state.tracksById.get(id));

  if (track === undefined) {
    return (
      <ScrollScreen title={t('tracks.details.title')}>
        <EmptyState
          icon={Footprints}
          title={t('tracks.missing.title')}
          message={t('tracks.missing.message')}
          action={{
            label: t('tracks.missing.action'),
            onPress: () => router.dismissTo('/tracks'),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('tracks.details.title')}>
      <NameField key={track.id} track={track} />
      <FiguresCard track={track} />
      <ActionRow track={track} />
      {track.pointCount > 0 && <PublishButton id={track.id} />}
      <SectionLabel text={t('tracks.altitude.title')} />
      <AltitudeCard trackId={track.id} />
    </ScrollScreen>
  );
}

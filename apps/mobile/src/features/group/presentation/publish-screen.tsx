import { calculateBounds } from '@northing/geo';
import type { GroupSummary, MapObject } from '@northing/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import RouteIcon from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { EmptyState } from '@/core/components/empty-state';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useAccount } from '@/features/account/presentation/account-context';
import { useRoutesState } from '@/features/routes/presentation/routes-context';
import { useTracksState } from '@/features/tracks/presentation/tracks-context';

import { useGroupFeature } from './group-context';
import { GroupRequiredState } from './group-required-state';

/** Publishes the route or track that the `id` parameter names. */
export function PublishScreen(): ReactNode {
  const group = useAccount()?.group;
  if (!group) return <GroupRequiredState title={t('publish.title')} />;

  return (
    <ScrollScreen title={t('publish.title')}>
      <PublishForm group={group} />
    </ScrollScreen>
  );
}

function PublishForm({ group }: { readonly group: GroupSummary }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useRoutesState((state) => state.routesById.get(id));
  const track = useTracksState((state) => state.tracksById.get(id));
  const { publishLines } = useGroupFeature();
  const { submit, isPending } = useResultMutation({
    run: () => publishLines({ sourceId: id, groupId: group.id }),
    onSuccess: (lines) => showLinesOnMap(lines),
  });

  const source = route ?? track;
  if (source === undefined) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('publish.missing.title')}
        message={t('publish.missing.message')}
        action={{ label: t('common.close'), onPress: router.back }}
      />
    );
  }
  const type = route ? 'route' : 'track';
  return (
    <>
      <Card>
        <ListRow
          leading={
            <IconBadge icon={route ? RouteIcon : Footprints} color={type} />
          }
          title={source.name}
        />
        <Divider />
        <Notice
          icon={Users}
          color="secondaryText"
          message={t(`publish.${type}`, { name: group.name })}
        />
      </Card>
      <Button
        label={t('publish.confirm')}
        isPending={isPending}
        onPress={submit}
      />
    </>
  );
}

function showLinesOnMap(lines: readonly MapObject[]): void {
  const bounds = calculateBounds(lines.flatMap(({ coords }) => coords));
  const id = lines[0]?.id;
  if (bounds && id) showOnMap({ bounds, selection: { type: 'object', id } });
}

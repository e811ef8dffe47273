import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';

import { formatCount, t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';
import { useGroupState } from '@/features/group/presentation/group-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useRoutesStatus } from '@/features/routes/presentation/use-routes-status';
import { useTracksStatus } from '@/features/tracks/presentation/use-tracks-status';

interface MenuItem {
  /** The route's path without its leading slash. */
  readonly id: string;
  readonly icon: LucideIcon;
  readonly title: string;
  readonly status: string;
}

export function useMenuItems(): MenuItem[] {
  const objectCount = useObjectsState((state) => state.objectsById.size);
  const routesStatus = useRoutesStatus();
  const tracksStatus = useTracksStatus();
  const activeMap = useActiveOfflineMap();
  const group = useAccount()?.group;
  const connectionStatus = useGroupState((state) => state.connection.status);

  return [
    {
      id: 'objects',
      icon: MapPin,
      title: t('objects.title'),
      status: formatCount('objects.savedCount', objectCount),
    },
    {
      id: 'routes',
      icon: RouteIcon,
      title: t('routes.title'),
      status: routesStatus,
    },
    {
      id: 'tracks',
      icon: Footprints,
      title: t('tracks.title'),
      status: tracksStatus,
    },
    {
      id: 'offline-maps',
      icon: MapIcon,
      title: t('offlineMaps.title'),
      status: activeMap?.name ?? t('offlineMaps.noneActive'),
    },
    {
      id: 'group',
      icon: Users,
      title: t('group.title'),
      status: group?.name ?? t('group.none'),
    },
    {
      id: 'server',
      icon: Server,
      title: t('connection.title'),
      status: t(`connection.status.${connectionStatus}`),
    },
  ];
}

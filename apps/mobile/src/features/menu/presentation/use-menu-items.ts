import Binoculars from 'lucide-react-native/icons/binoculars';
import Download from 'lucide-react-native/icons/download';
import Footprints from 'lucide-react-native/icons/footprints';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import Server from 'lucide-react-native/icons/server';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';

import { formatCount, t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';
import { useGroupState } from '@/features/group/presentation/group-context';
import { useIsLicensed } from '@/features/licence/presentation/licence-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useRangeFinderState } from '@/features/range-finder/presentation/range-finder-context';
import { useReadinessStatus } from '@/features/readiness/presentation/use-readiness';
import { useRoutesStatus } from '@/features/routes/presentation/use-routes-status';
import { useSettingsStatus } from '@/features/settings/presentation/use-settings-status';
import { useTracksStatus } from '@/features/tracks/presentation/use-tracks-status';

import type { MenuItem } from './menu-item';

/** Returns the items in their default order. */
export function useMenuItems(): MenuItem[] {
  const objectCount = useObjectsState((state) => state.objectsById.size);
  const routesStatus = useRoutesStatus();
  const tracksStatus = useTracksStatus();
  const rangeDevice = useRangeFinderState((state) => state.pairedDevice);
  const activeMap = useActiveOfflineMap();
  const group = useAccount()?.group;
  const connectionStatus = useGroupState((state) => state.connection.status);
  const readinessStatus = useReadinessStatus();
  const settingsStatus = useSettingsStatus();
  const isLicensed = useIsLicensed();
  const lockedStatus = isLicensed ? null : t('licence.status.locked');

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
      status: lockedStatus ?? group?.name ?? t('group.none'),
    },
    {
      id: 'range-finder',
      icon: Binoculars,
      title: t('rangeFinder.title'),
      status: rangeDevice?.name ?? t('rangeFinder.notPaired'),
    },
    {
      id: 'share',
      icon: ShareIcon,
      title: t('share.title'),
      status: t('share.menuStatus'),
    },
    {
      id: 'import',
      icon: Download,
      title: t('import.title'),
      status: t('import.menuStatus'),
    },
    {
      id: 'server',
      icon: Server,
      title: t('connection.title'),
      status: lockedStatus ?? t(`connection.status.${connectionStatus}`),
    },
    {
      id: 'readiness',
      icon: ListChecks,
      title: t('readiness.title'),
      status: readinessStatus,
    },
    {
      id: 'settings',
      icon: SettingsIcon,
      title: t('settings.title'),
      status: settingsStatus,
    },
    {
      id: 'buy-features',
      icon: KeyRound,
      title: t('licence.title'),
      status: t(isLicensed ? 'licence.status.full' : 'licence.status.free'),
    },
  ];
}

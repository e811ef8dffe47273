import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CoreContext } from '@/core/core-context';
import { AccountContext } from '@/features/account/presentation/account-context';
import { GroupContext } from '@/features/group/presentation/group-context';
import { LicenceContext } from '@/features/licence/presentation/licence-context';
import { LocationContext } from '@/features/location/presentation/location-context';
import { MapContext } from '@/features/map/presentation/map-context';
import { NotificationsContext } from '@/features/notifications/presentation/notifications-context';
import { ObjectsContext } from '@/features/objects/presentation/objects-context';
import { OfflineMapsContext } from '@/features/offline-maps/presentation/offline-maps-context';
import { RangeFinderContext } from '@/features/range-finder/presentation/range-finder-context';
import { ReadinessContext } from '@/features/readiness/presentation/readiness-context';
import { RoutesContext } from '@/features/routes/presentation/routes-context';
import { SettingsContext } from '@/features/settings/presentation/settings-context';
import { SettingsThemeProvider } from '@/features/settings/presentation/settings-theme-provider';
import { SharingContext } from '@/features/sharing/presentation/sharing-context';
import { TracksContext } from '@/features/tracks/presentation/tracks-context';

import type { Services } from './create-services';

interface AppProvidersProps {
  readonly services: Services;
  readonly children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const providers = [
    bindContext(CoreContext, services.core),
    bindContext(SettingsContext, services.settings),
    bindContext(LicenceContext, services.licence),
    bindContext(LocationContext, services.location),
    bindContext(NotificationsContext, services.notifications),
    bindContext(AccountContext, services.account),
    bindContext(OfflineMapsContext, services.offlineMaps),
    bindContext(RoutesContext, services.routes),
    bindContext(TracksContext, services.tracks),
    bindContext(ObjectsContext, services.objects),
    bindContext(SharingContext, services.sharing),
    bindContext(RangeFinderContext, services.rangeFinder),
    bindContext(GroupContext, services.group),
    bindContext(ReadinessContext, services.readiness),
    bindContext(MapContext, services.map),
  ];

  return providers.reduceRight<ReactNode>(
    (content, wrapInProvider) => wrapInProvider(content),
    <QueryClientProvider client={services.core.queryClient}>
      <SettingsThemeProvider>{children}</SettingsThemeProvider>
    </QueryClientProvider>
  );
}

function bindContext<T>(
  Context: React.Context<T | null>,
  value: T
): (children: ReactNode) => ReactNode {
  return function wrapInProvider(children) {
    return <Context value={value}>{children}</Context>;
  };
}

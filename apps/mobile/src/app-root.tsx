import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { CrashReporter } from '@/core/crash-reports/crash-reporter';
import { RootErrorBoundary } from '@/core/errors/root-error-boundary';
import { FONT_ASSETS } from '@/core/theme/fonts';

import { AppProviders } from './app-providers';
import type { LoadServices } from './create-service-loader';
import type { Services } from './create-services';

const routeContext = require.context('./app');

interface AppRootProps {
  /** Separate from the services, so that it can report their failure to load. */
  readonly crashReporter: CrashReporter;
  readonly loadServices: LoadServices;
}

export function AppRoot({
  crashReporter,
  loadServices,
}: AppRootProps): ReactNode {
  return (
    <RootErrorBoundary crashReporter={crashReporter}>
      <LoadedApp loadServices={loadServices} />
    </RootErrorBoundary>
  );
}

/** Keeps the splash screen until the fonts and the services are loaded. */
function LoadedApp({
  loadServices,
}: Pick<AppRootProps, 'loadServices'>): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<Services | null>(null);
  // After a font error the app continues with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadServices().then(setServices, showBoundary);
  }, [loadServices, showBoundary]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

import type { Adapters } from './adapters';
import { createServices, type Services } from './create-services';

export type LoadServices = () => Promise<Services>;

/** Returns a loader that creates the services once, or again after a failure. */
export function createServiceLoader(
  createAdapters: () => Promise<Adapters>
): LoadServices {
  let services: Promise<Services> | null = null;

  return () => {
    services ??= createAdapters()
      .then(createServices)
      .catch((error: unknown) => {
        services = null;
        throw error;
      });
    return services;
  };
}

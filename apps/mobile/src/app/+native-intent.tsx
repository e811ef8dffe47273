import { resolveIncomingUrl } from '@/features/sharing/domain/import-request';

/** Called by the router for each URL that the system opens the app with. */
export function redirectSystemPath({
  path,
}: {
  readonly path: string;
}): string {
  return resolveIncomingUrl(path);
}

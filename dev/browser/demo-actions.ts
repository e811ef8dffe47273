import { z } from 'zod';

import type { AppResult } from '@/core/errors/app-error';

import { licenceStore, loadServices } from './preview-services';
import { simulatorStore } from './simulator-store';

/** Installs the demo map through the app's own import, once. */
export async function installDemoMap(): Promise<void> {
  const { offlineMaps, core } = await loadServices();
  if (!simulatorStore.getState().isDemoMapPending) return;

  const result = await offlineMaps.importArchive({
    uri: '/demo-topo.zip',
    name: 'demo-topo.zip',
    sizeBytes: null,
  });
  if (result.isErr()) core.toasts.showError(result.error);
  else simulatorStore.setState({ isDemoMapPending: false });
}

export async function setLicence(isFull: boolean): Promise<void> {
  await licenceStore.setFull(isFull);
  await (await loadServices()).licence.refreshLicence();
}

/** Runs the real sign-in, taking the code from the development inbox. */
export async function signInTestUser(email: string): AppResult<unknown> {
  const { account } = await loadServices();
  const baseUrl = account.defaultServerUrl ?? '';
  await setLicence(true);

  const request = await account.requestCode({ baseUrl, email });
  if (request.isErr()) return request;

  const response = await fetch(`${baseUrl}/dev/sign-in-code/${email}`);
  const { code } = z.object({ code: z.string() }).parse(await response.json());
  return account.verifyCode(request.value, code);
}

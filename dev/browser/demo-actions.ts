import { signLicenceKey } from '@northing/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { LICENCE_STORAGE_KEY } from '@/features/licence/data/signed-licence-store';

import { DEMO_SIGNING_KEYS } from '../demo/demo-sales';
import { loadServices } from './preview-services';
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
  const key = signLicenceKey(
    'demo@northing.test',
    DEMO_SIGNING_KEYS.privateKey
  );
  await AsyncStorage.setItem(LICENCE_STORAGE_KEY, isFull ? key : '');
  await (await loadServices()).licence.refreshLicence();
}

export function confirmPayments(): AppResult {
  return catchAsError('serverError.unreachable', async () => {
    const { account, core } = await loadServices();
    const response = await fetch(`${account.defaultServerUrl}/dev/payments`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    });
    const { orderCount } = z
      .object({ orderCount: z.number() })
      .parse(await response.json());
    core.toasts.showMessage(
      `Orders confirmed: ${orderCount}. The terminal shows their mails.`
    );
  });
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

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { CoreContext } from '../core-context';
import { expoQrCamera } from './expo-qr-camera';
import { QrScanner } from './qr-scanner';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: {
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
    },
    CameraView: (props) => <View testID="CameraView" {...props} />,
  };
});

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

beforeEach(() => jest.clearAllMocks());

function setPermission(response) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
}

async function renderScanner(permission, onScan = jest.fn()) {
  setPermission(permission);
  render(
    <CoreContext value={{ qrCamera: expoQrCamera }}>
      <QrScanner title="Scan" onScan={onScan} onClose={jest.fn()} />
    </CoreContext>
  );
  await act(() => Promise.resolve());
}

it('reports a code once although the camera repeats it', async () => {
  const onScan = jest.fn();
  await renderScanner(GRANTED, onScan);

  fireEvent(screen.getByTestId('CameraView'), 'barcodeScanned', { data: 'A' });
  fireEvent(screen.getByTestId('CameraView'), 'barcodeScanned', { data: 'A' });

  expect(onScan.mock.calls).toEqual([['A']]);
});

it('gives the reason before it requests the permission', async () => {
  await renderScanner(DENIED);

  expect(screen.getByText(/only to read the code/)).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('starts the camera once the permission is granted', async () => {
  await renderScanner(DENIED);
  setPermission(GRANTED);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByTestId('CameraView')).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  await renderScanner(BLOCKED);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
});

it('starts the camera when the user returns with the permission', async () => {
  await renderScanner(BLOCKED);
  setPermission(GRANTED);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  expect(screen.getByTestId('CameraView')).toBeOnTheScreen();
});

it('says when the camera fails to start', async () => {
  await renderScanner(GRANTED);

  fireEvent(screen.getByTestId('CameraView'), 'mountError');

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

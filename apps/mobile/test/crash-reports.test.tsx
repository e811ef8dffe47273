import { inspect } from 'node:util';

import { render } from '@testing-library/react-native';

import { RootErrorBoundary } from '@/core/errors/root-error-boundary';

import { longPressMap } from './support/map-actions';
import { renderApp, runAction } from './support/render-app';
import { createTestDevice } from './support/test-device';

const MESSAGE = 'invalid value 59.91273,10.74609';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function listReportedMessages() {
  return device.crashReports.map(({ message }) => message);
}

describe('a failed save whose error carries a coordinate', () => {
  beforeEach(async () => {
    await renderApp(device);
    jest
      .spyOn(device.sqlConnection, 'runAsync')
      .mockRejectedValue(new TypeError(MESSAGE));

    await longPressMap({ lat: 59.91273, lon: 10.74609 });
  });

  it('reaches the crash reporter', () => {
    expect(listReportedMessages()).toEqual(['error.saveFailed: TypeError']);
  });

  it('is reported without the coordinate', () => {
    expect(inspect(device.crashReports)).not.toMatch(/59\.91|10\.74/);
  });
});

it('reports no error that has no cause', async () => {
  const { core } = await renderApp(device);

  await runAction(() =>
    core.toasts.showError({ textKey: 'serverError.timeout' })
  );

  expect(device.crashReports).toEqual([]);
});

it('reports a render error without its message', () => {
  jest.spyOn(console, 'error').mockImplementation();
  function FailingScreen() {
    throw new RangeError(MESSAGE);
  }

  render(
    <RootErrorBoundary crashReporter={device.crashReporter}>
      <FailingScreen />
    </RootErrorBoundary>
  );

  expect(listReportedMessages()).toEqual(['render: RangeError']);
});

import { startNetworkRecovery } from './network-recovery';

it.each([
  { status: 'disconnected', events: ['none', 'internet'], expected: 1 },
  { status: 'disconnected', events: ['local', 'internet'], expected: 2 },
  { status: 'disconnected', events: ['internet', 'internet'], expected: 1 },
  { status: 'connecting', events: ['internet'], expected: 0 },
])(
  'reconnects $expected times for $events while $status',
  ({ status, events, expected }) => {
    const reconnect = jest.fn();

    startNetworkRecovery({
      store: { getState: () => ({ connection: { status } }) },
      connection: { reconnect },
      subscribeToNetwork: (listener) => events.forEach(listener),
    });

    expect(reconnect).toHaveBeenCalledTimes(expected);
  }
);

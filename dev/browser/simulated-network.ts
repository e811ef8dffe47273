import {
  bindWebSocket,
  type HttpTransport,
  type OpenSocket,
} from '@northing/client';

import type { SubscribeToNetwork } from '@/features/group/domain/network-recovery';

import { simulatorStore } from './simulator-store';

const ABNORMAL_CLOSE_CODE = 1006;

function isOnline(): boolean {
  return simulatorStore.getState().network === 'online';
}

export const subscribeToSimulatedNetwork: SubscribeToNetwork = (listener) => {
  simulatorStore.subscribe(({ network }) =>
    listener(network === 'offline' ? 'none' : 'internet')
  );
};

export const simulatedFetch: HttpTransport['fetch'] = (url, init) =>
  simulatorStore.getState().network === 'offline'
    ? Promise.reject(new TypeError('the simulated network is offline'))
    : fetch(url, init);

/**
 * A browser cannot set socket headers, so the token travels as a subprotocol,
 * which the development server converts to the bearer header.
 */
export const openSimulatedSocket: OpenSocket = ({
  url,
  token,
  onMessage,
  onClose,
}) => {
  const socket = bindWebSocket(new WebSocket(url, [`bearer.${token}`]), {
    onMessage: (text) => isOnline() && onMessage(text),
    onClose,
  });

  function closeIfOffline(): void {
    if (simulatorStore.getState().network === 'offline')
      onClose(ABNORMAL_CLOSE_CODE);
  }
  const unsubscribe = simulatorStore.subscribe(closeIfOffline);
  const initialCheck = setTimeout(closeIfOffline);

  return {
    send: (text) => isOnline() && socket.send(text),
    close: () => {
      clearTimeout(initialCheck);
      unsubscribe();
      socket.close();
    },
  };
};

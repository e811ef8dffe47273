import {
  ApiClient,
  LiveConnection,
  type ServerEndpoint,
} from '@northing/client';

import { createTeammateWalk, sampleWalk } from '../demo/demo-walk';
import { openNodeSocket } from './open-node-socket';

const SEND_INTERVAL_MS = 5000;

/** Walks teammate `index` on the demo map. Returns a function that stops it. */
export function startSimulatedTeammate(
  endpoint: ServerEndpoint,
  index: number
): () => void {
  const walk = createTeammateWalk(index);
  const connection = new LiveConnection({
    ...endpoint,
    openSocket: openNodeSocket,
    getAccount: () => new ApiClient({ ...endpoint, fetch }).getAccount(),
    onEvent: (event) => {
      if (event.type === 'error')
        console.error(`Teammate ${index}: ${event.message}`);
    },
    onStateChange: ({ status }) => {
      if (status === 'live') sendPosition();
    },
  });

  function sendPosition(): void {
    const { lat, lon, speedMps, courseDeg } = sampleWalk(walk, Date.now());
    connection.send({
      type: 'position',
      lat,
      lon,
      speed: speedMps,
      heading: courseDeg,
      at: new Date().toISOString(),
      accuracyM: 6,
      batteryPercent: 82 - 18 * index,
    });
  }

  connection.connect();
  const timer = setInterval(sendPosition, SEND_INTERVAL_MS + 1000 * index);
  return () => {
    clearInterval(timer);
    connection.close();
  };
}

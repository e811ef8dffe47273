import { connect, type Socket } from 'node:net';

import { DEMO_TRACKER } from '../demo/demo-group';
import { sampleWalk, VEHICLE_CIRCUIT } from '../demo/demo-walk';
import { encodeGt06Location, encodeGt06Login } from './gt06-frames';

const SEND_INTERVAL_MS = 10_000;

/** Reports to the GT06 listener as a real tracker does. Returns a function that stops it. */
export function startSimulatedVehicle(address: {
  host: string;
  port: number;
}): () => void {
  let socket = openSocket();

  function openSocket(): Socket {
    const newSocket = connect(address).resume();
    newSocket.on('error', ({ message }) =>
      console.error(`Vehicle: ${message}`)
    );
    newSocket.write(encodeGt06Login(DEMO_TRACKER.imei));
    return newSocket;
  }

  function sendPosition(): void {
    if (socket.destroyed) socket = openSocket();

    const timeMs = Date.now();
    const sample = sampleWalk(VEHICLE_CIRCUIT, timeMs);
    socket.write(
      encodeGt06Location({
        ...sample,
        headingDeg: sample.courseDeg,
        timeMs,
        isValid: true,
      })
    );
  }

  sendPosition();
  const timer = setInterval(sendPosition, SEND_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    socket.destroy();
  };
}

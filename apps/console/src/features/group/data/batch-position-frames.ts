import type { OpenSocket } from '@northing/client';

const BATCH_DELAY_MS = 30;
const POSITION_TYPE_JSON = '"type":"position"';

/**
 * Delivers a burst of position frames in one task, which takes less CPU time
 * than a task for each. Any other frame flushes the batch, so frames keep their
 * order and only positions are delayed.
 */
export function batchPositionFrames(openSocket: OpenSocket): OpenSocket {
  return ({ onMessage, onClose, ...request }) => {
    const frames: string[] = [];

    function flushFrames(): void {
      for (const frame of frames.splice(0)) onMessage(frame);
    }

    const socket = openSocket({
      ...request,
      onMessage: (frame) => {
        frames.push(frame);
        if (!frame.includes(POSITION_TYPE_JSON)) flushFrames();
        else if (frames.length === 1) setTimeout(flushFrames, BATCH_DELAY_MS);
      },
      onClose: (closeCode) => {
        flushFrames();
        onClose(closeCode);
      },
    });
    return {
      send: socket.send,
      close: () => {
        frames.length = 0;
        socket.close();
      },
    };
  };
}

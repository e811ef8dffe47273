import { expect, it } from 'vitest';
import { Receiver } from 'ws';

import { encodeFrames } from './encode-frames';

it.each([1, 200, 70_000])(
  'encodes events with %d characters as frames that ws decodes',
  (length) => {
    const event = { type: 'error', code: 'c', message: 'ø'.repeat(length) };
    const decodedEvents = [];
    const receiver = new Receiver();
    receiver.on('message', (data) => decodedEvents.push(JSON.parse(data)));

    receiver.write(encodeFrames([event, event]));

    expect(decodedEvents).toEqual([event, event]);
  }
);

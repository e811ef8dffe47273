import { TCP_TRACKER_PROTOCOLS } from '@northing/protocol';
import { describe, expect, it } from 'vitest';

import { decodeOsmandRequest } from '../../apps/server/src/features/trackers/protocols/osmand';
import { decodeChunks } from '../../apps/server/test/decode-chunks';
import { matchWithinTolerance } from './match-within-tolerance';
import { readReferenceJson } from './reference-files';

function listPositions(messages) {
  return messages
    .flatMap(({ fixes }) => fixes)
    .map(({ timeMs, isValid, ...fix }) => ({
      ...fix,
      at: new Date(timeMs).toISOString(),
      valid: isValid,
    }));
}

describe.each(TCP_TRACKER_PROTOCOLS)('%s', (protocol) => {
  const { cases, serverTime, replyEncoding, tolerance } = readReferenceJson(
    `trackers/${protocol}.json`
  );
  const decodeBytes = (text, encoding) =>
    Buffer.from(text, encoding === 'hex' ? 'hex' : 'latin1');

  describe.each([
    ['as captured', (chunks) => chunks],
    [
      'one byte at a time',
      (chunks) => [...Buffer.concat(chunks)].map((byte) => Buffer.of(byte)),
    ],
  ])('%s', (_name, segmentChunks) => {
    it.each(cases)('$description', ({ frames, frameEncoding, expected }) => {
      const chunks = segmentChunks(
        frames.map((frame) => decodeBytes(frame, frameEncoding))
      );

      const messages = decodeChunks(protocol, chunks, Date.parse(serverTime));

      expect({
        deviceId: messages.at(-1)?.deviceId ?? null,
        positions: listPositions(messages),
        replies: messages.flatMap(({ reply }) => (reply ? [reply] : [])),
      }).toEqual({
        deviceId: expected.deviceId,
        positions: matchWithinTolerance(expected.positions, tolerance),
        replies: expected.replies.map((reply) =>
          decodeBytes(reply, replyEncoding)
        ),
      });
    });
  });
});

describe('osmand', () => {
  const { cases, serverTime, tolerance } = readReferenceJson(
    'trackers/osmand.json'
  );

  function parseHttpRequest(text) {
    const [head, body] = text.split('\r\n\r\n');
    return {
      url: head.split(' ')[1],
      body: head.includes('application/json') ? JSON.parse(body) : body,
    };
  }

  it.each(cases)('$description', ({ frames: [request], expected }) => {
    const message = decodeOsmandRequest(
      parseHttpRequest(request),
      Date.parse(serverTime)
    );

    expect({
      deviceId: message?.deviceId ?? null,
      positions: listPositions(message ? [message] : []),
      replies: [message ? '200' : '400'],
    }).toEqual({
      ...expected,
      positions: matchWithinTolerance(expected.positions, tolerance),
    });
  });
});

import { inspect } from 'node:util';

import { redactError } from './redact-error';

const COORDINATE = '59.91273,10.74609';

it.each([
  ['the message', new Error(`cannot parse ${COORDINATE}`)],
  ['a frame-like line', new Error(`Seen\n  at ${COORDINATE} 10:44:33`)],
  ['the name', Object.assign(new Error(), { name: COORDINATE })],
  ['the code', Object.assign(new Error(), { code: COORDINATE })],
  ['a property', Object.assign(new Error(), { input: COORDINATE })],
  ['the cause', new Error('failed', { cause: new Error(COORDINATE) })],
  ['a thrown string', COORDINATE],
  ['a thrown object', { message: COORDINATE }],
])('removes a coordinate from %s', (_part, cause) => {
  expect(inspect(redactError(cause, 'render'))).not.toContain(COORDINATE);
});

it('keeps the source, type and code', () => {
  const cause = Object.assign(new TypeError('Base camp'), {
    code: 'ERR_UNZIP',
  });

  expect(redactError(cause, 'render').message).toBe(
    'render: TypeError ERR_UNZIP'
  );
});

it('keeps the frames of a Hermes stack', () => {
  const frame = '    at saveObject (address at index.android.bundle:1:20481)';
  const cause = Object.assign(new Error('Base camp'), {
    stack: `Error: Base camp\n${frame}`,
  });

  expect(redactError(cause, 'render').stack).toBe(
    `Error: render: Error\n${frame}`
  );
});

import fc from 'fast-check';

import {
  connectRangeFinder,
  GATT_SERVICES,
} from '../../../../test/support/connect-range-finder';
import { createBleDriver } from './ble-driver';

const BRIC_ERRORS_UUID = GATT_SERVICES.bric.characteristicUuids[2];

// Little-endian float32 values.
const [FLOAT_20, FLOAT_90, FLOAT_MINUS_45] = [
  '0000a041',
  '0000b442',
  '000034c2',
];

function buildValue(hex, uuid) {
  return { uuid, bytes: Buffer.from(hex, 'hex') };
}

function buildSentence(fields) {
  const body = `PLTIT,${fields}`;
  const checksum = Buffer.of(
    Buffer.from(body).reduce((a, b) => a ^ b)
  ).toString('hex');
  return { bytes: Buffer.from(`$${body}*${checksum}\r\n`) };
}

function isPossibleMeasurement({ distanceM, azimuthDeg, inclinationDeg }) {
  const isInRange = (value, min, max) =>
    value === null || (value >= min && value <= max);
  return (
    isInRange(distanceM, 0, 50_000) &&
    isInRange(azimuthDeg, 0, 360) &&
    isInRange(inclinationDeg, -90, 90)
  );
}

const EXPECTED_MEASUREMENT = {
  distanceM: 20,
  azimuthDeg: 90,
  inclinationDeg: -45,
};
const SHOTS = {
  pltit: [buildSentence('HV,14.10,M,90.00,D,-45.00,D,20.00,M')],
  sap6: [buildValue(`01${FLOAT_90}${FLOAT_MINUS_45}00000000${FLOAT_20}`)],
  bric: [
    buildValue(`eb0701050a0f0000${FLOAT_20}${FLOAT_90}${FLOAT_MINUS_45}`),
    buildValue('00'.repeat(18), BRIC_ERRORS_UUID),
  ],
  distoxble: [buildValue(`0181204e004000e0${'00'.repeat(9)}`)],
};

describe.each([
  ['pltit', 'TP360i'],
  ['pltit', 'Renamed bridge'],
  ['sap6', 'SAP6_AB'],
  ['sap6', 'Renamed instrument'],
  ['bric', 'BRIC5_0001'],
  ['distoxble', 'DistoXBLE-0001'],
])('%s device named %s', (protocol, name) => {
  it('decodes a shot', async () => {
    const { emitValues, measurements } = await connectRangeFinder(
      protocol,
      name
    );

    emitValues(SHOTS[protocol]);

    expect(measurements).toMatchObject([EXPECTED_MEASUREMENT]);
  });

  it('decodes a shot that arrives one byte at a time', async () => {
    const { emitValues, measurements } = await connectRangeFinder(
      protocol,
      name
    );

    emitValues(
      SHOTS[protocol].flatMap(({ uuid, bytes }) =>
        [...bytes].map((byte) => ({ uuid, bytes: Uint8Array.of(byte) }))
      )
    );

    expect(measurements).toMatchObject([EXPECTED_MEASUREMENT]);
  });

  it('yields only possible values from random notifications', async () => {
    const randomValue = fc.record({
      uuid: fc.constantFrom(...GATT_SERVICES[protocol].characteristicUuids),
      bytes: fc
        .tuple(fc.nat(3), fc.uint8Array({ maxLength: 40, size: 'max' }))
        .map(([startByte, bytes]) => Uint8Array.of(startByte, ...bytes)),
    });
    const values = fc.array(
      fc.oneof(randomValue, fc.constantFrom(...SHOTS[protocol]))
    );

    await fc.assert(
      fc.asyncProperty(values, async (notifications) => {
        const { emitValues, measurements } = await connectRangeFinder(
          protocol,
          name
        );
        emitValues(notifications);
        return measurements.every(isPossibleMeasurement);
      }),
      { seed: 6, numRuns: 500 }
    );
  });

  it('decodes a shot after 1 MB without a terminator', async () => {
    const { emitValues, measurements } = await connectRangeFinder(
      protocol,
      name
    );

    emitValues([
      { bytes: Buffer.alloc(1_000_003, '$PLTIT,HV,') },
      ...SHOTS[protocol],
    ]);

    expect(measurements).toMatchObject([EXPECTED_MEASUREMENT]);
  });
});

describe.each([
  ['sap6', 'SAP6_AB', '56'],
  ['distoxble', 'DistoXBLE-0001', '646174613a01d50d0a'],
])('%s retransmission', (protocol, name, acknowledgementHex) => {
  const [shot] = SHOTS[protocol];

  it('is acknowledged again', async () => {
    const { emitValues, writes } = await connectRangeFinder(protocol, name);

    emitValues([shot, shot]);

    expect(
      writes.map(({ bytes }) => Buffer.from(bytes).toString('hex'))
    ).toEqual([acknowledgementHex, acknowledgementHex]);
  });

  it('is reported once', async () => {
    const { emitValues, measurements } = await connectRangeFinder(
      protocol,
      name
    );

    emitValues([shot, shot]);

    expect(measurements).toHaveLength(1);
  });

  it('replaces a truncated packet', async () => {
    const { emitValues, measurements } = await connectRangeFinder(
      protocol,
      name
    );

    emitValues([{ bytes: shot.bytes.subarray(0, 5) }, shot]);

    expect(measurements).toEqual([EXPECTED_MEASUREMENT]);
  });
});

describe('$PLTIT', () => {
  it.each([
    ['TP360', 'HV,100.00,Y,90.00,D,0.00,D,100.00,Y', { distanceM: 91.44 }],
    ['TP360', 'HV,,,90.00,D,0.00,D,,', { distanceM: null }],
    ['TP360', 'HV,9.00,M,90.00,D,12.00,P,9.00,M', { inclinationDeg: null }],
    ['TP360', 'HV,9.01,M,90.00,D,0.00,D,9.01,M', { isLowQuality: true }],
    ['TP200', 'HV,9.00,M,0.00,D,0.00,D,9.00,M', { azimuthDeg: null }],
  ])('reads %s sentence %s as %o', async (name, fields, expected) => {
    const { emitValues, measurements } = await connectRangeFinder(
      'pltit',
      name
    );

    emitValues([buildSentence(fields)]);

    expect(measurements).toMatchObject([expected]);
  });

  it.each([
    [
      'a wrong checksum',
      { bytes: Buffer.from('$PLTIT,HV,9.00,M,90.00,D,0.00,D,9.00,M*00\r\n') },
    ],
    [
      'the line between two targets',
      buildSentence('ML,9.00,M,90.00,D,0.00,D,9.00,M'),
    ],
  ])('discards a sentence with %s', async (_name, value) => {
    const { emitValues, measurements } = await connectRangeFinder(
      'pltit',
      'TP360'
    );

    emitValues([value]);

    expect(measurements).toEqual([]);
  });
});

it.each([
  [1, 0],
  [2, 1],
])(
  'after %d of 2 subscriptions fail, disconnects %d times',
  async (failureCount, expected) => {
    const subscribe = jest.fn();
    const onDisconnect = jest.fn();
    const connect = async () =>
      ['a', 'b'].map((uuid) => ({
        serviceUuid: 'vendor',
        uuid,
        isSubscribable: true,
        subscribe,
      }));
    await createBleDriver({ connect }).connect(
      { name: 'TP360i' },
      { onDisconnect }
    );

    subscribe.mock.calls
      .slice(0, failureCount)
      .forEach(([, onError]) => onError());

    expect(onDisconnect).toHaveBeenCalledTimes(expected);
  }
);

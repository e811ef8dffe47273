import { UNIT_LENGTHS_M } from '../../domain/reading';
import {
  createMeasurementEvent,
  type DecoderEvent,
  expandShortUuid,
  type NotificationDecoder,
  type RangeFinderProtocol,
} from './range-finder-protocol';

const NORDIC_UART_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const HM10_SERVICE = expandShortUuid('ffe0');
const MICROCHIP_UART_SERVICE = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const STANDARD_SERVICE_PREFIX = '000018';

/** NMEA 0183 allows 82 characters. */
const MAX_SENTENCE_LENGTH = 128;
const SENTENCE_PATTERN = /\$(PLTIT,HV,[^$*]*)\*([0-9A-Fa-f]{2})$/;
const LENGTH_M_BY_UNIT = new Map([
  ['M', UNIT_LENGTHS_M.m],
  ['F', UNIT_LENGTHS_M.ft],
  ['Y', UNIT_LENGTHS_M.yd],
]);

/** Laser Technology's text sentence, directly or through a serial bridge. */
export const pltitProtocol: RangeFinderProtocol = {
  namePattern: /^(TP360|TP200|HMSoft|BT05)/,
  serviceUuids: [NORDIC_UART_SERVICE, HM10_SERVICE, MICROCHIP_UART_SERVICE],
  // The TruPulse's own UUIDs are not known, so every vendor service is read.
  isDataCharacteristic: ({ serviceUuid }) =>
    !serviceUuid.startsWith(STANDARD_SERVICE_PREFIX),
  createDecoder,
};

function createDecoder(deviceName: string): NotificationDecoder {
  // The TruPulse 200 has no compass, but sends the azimuth 0.00.
  const hasCompass = !deviceName.startsWith('TP200');
  const pendingTextByUuid = new Map<string, string>();

  return ({ uuid, bytes }) => {
    const text =
      (pendingTextByUuid.get(uuid) ?? '') + String.fromCharCode(...bytes);
    const lines = text.split(/[\r\n]/);
    pendingTextByUuid.set(uuid, lines.pop()?.slice(-MAX_SENTENCE_LENGTH) ?? '');
    return lines.flatMap((line) => decodeSentence(line, hasCompass));
  };
}

export function calculateNmeaChecksum(body: string): number {
  return [...body].reduce(
    (checksum, character) => checksum ^ character.charCodeAt(0),
    0
  );
}

function decodeSentence(line: string, hasCompass: boolean): DecoderEvent[] {
  const [, body = '', checksum = ''] = SENTENCE_PATTERN.exec(line) ?? [];
  if (calculateNmeaChecksum(body) !== parseInt(checksum, 16)) return [];

  // Fields 2 and 3 hold the horizontal distance, which the app derives itself.
  const [
    azimuth,
    azimuthUnit,
    inclination,
    inclinationUnit,
    slope = '',
    slopeUnit = '',
  ] = body.split(',').slice(4);
  return [
    createMeasurementEvent({
      distanceM: parseField(slope) * (LENGTH_M_BY_UNIT.get(slopeUnit) ?? NaN),
      azimuthDeg: hasCompass && azimuthUnit === 'D' ? parseField(azimuth) : NaN,
      inclinationDeg: inclinationUnit === 'D' ? parseField(inclination) : NaN,
      // The second decimal of the distance is a quality flag.
      isLowQuality: /\.\d1$/.test(slope),
    }),
  ];
}

function parseField(text = ''): number {
  return text.trim() === '' ? NaN : Number(text);
}

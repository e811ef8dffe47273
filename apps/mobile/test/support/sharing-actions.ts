import { strToU8 } from 'fflate';

import { enterText, pressControl } from './render-app';

export const CAMP_LINE = 'T1|point|Camp|flag|59.91273,10.74609';

export function buildPointLines(count) {
  return Array.from({ length: count }, (_, index) =>
    CAMP_LINE.replace('Camp', `Post ${index + 1}`)
  ).join('\n');
}

export const TRIP_GPX = `<gpx>
  <wpt lat="59.9" lon="10.7"><name>Hut</name><desc>Has water</desc><sym>Flag, Red</sym></wpt>
  <rte><name>Ascent</name><rtept lat="59.9" lon="10.7"><name>Start</name></rtept><rtept lat="60" lon="10.8"/></rte>
  <trk><name>Walk</name><trkseg>
    <trkpt lat="59.9" lon="10.7"><ele>120</ele><time>2027-01-01T10:00:00Z</time></trkpt>
    <trkpt lat="59.901" lon="10.7"><ele>125</ele><time>2027-01-01T10:01:00Z</time></trkpt>
    <trkpt lat="59.902" lon="10.7"><ele>130</ele><time>2027-01-01T10:02:00Z</time></trkpt>
  </trkseg></trk>
</gpx>`;

export async function previewText(text) {
  await enterText('Text to import', text);
  await pressControl('Preview');
}

export function previewFile(device, name, text) {
  device.importReader.pickedFile = { name, bytes: strToU8(text) };
  return pressControl(/^Choose a file/);
}

/** Stores the items of `text` without the screens. */
export async function storeItems({ sharing: { importer } }, text) {
  await importer.previewFile({
    name: 'Items',
    readBytes: async () => strToU8(text),
  });
  await importer.acceptImport(importer.store.getState().step.preview);
}

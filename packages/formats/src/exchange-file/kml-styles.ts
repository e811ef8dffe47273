import { parseColour } from './parse-values';
import {
  findChild,
  findChildren,
  findDescendants,
  getChildText,
  type XmlElement,
} from './xml-tree';

export type KmlStyleIndex = ReadonlyMap<string, XmlElement>;

export interface KmlStyle {
  readonly symbol: string;
  readonly pointColour: string | null;
  readonly lineColour: string | null;
}

const CALTOPO_ICON_PATTERN = /[?&]cfg=([\w-]+)(?:%2C([0-9a-f]{6}))?/i;
const GOOGLE_ICON_PATTERN = /\/kml\/shapes\/([\w-]+)\.png$/;

/** Indexes the shared styles of a document by their `styleUrl`. */
export function indexKmlStyles(root: XmlElement): KmlStyleIndex {
  const styles = findDescendants(root, ['Style', 'StyleMap', 'CascadingStyle']);
  return new Map(
    styles.map((style) => [
      `#${style.attributes.id ?? style.attributes['kml:id']}`,
      // Google Earth on the web wraps each style in `gx:CascadingStyle`.
      findChild(style, 'Style') ?? style,
    ])
  );
}

export function readKmlStyle(
  placemark: XmlElement,
  index: KmlStyleIndex
): KmlStyle {
  const inlineStyle = findChild(placemark, 'Style');
  const sharedStyle = findSharedStyle(placemark, index);
  const findSubstyle = (name: string) =>
    findChild(inlineStyle, name) ?? findChild(sharedStyle, name);

  const iconStyle = findSubstyle('IconStyle');
  const iconUrl = getChildText(findChild(iconStyle, 'Icon'), 'href');
  const [, symbol = '', iconColour = ''] =
    CALTOPO_ICON_PATTERN.exec(iconUrl) ??
    GOOGLE_ICON_PATTERN.exec(iconUrl) ??
    [];

  return {
    symbol,
    pointColour: readColour(iconStyle) ?? parseColour(iconColour),
    lineColour:
      readColour(findSubstyle('LineStyle')) ??
      readColour(findSubstyle('PolyStyle')),
  };
}

function findSharedStyle(
  placemark: XmlElement,
  index: KmlStyleIndex
): XmlElement | undefined {
  const style = index.get(getChildText(placemark, 'styleUrl'));
  if (style?.name !== 'StyleMap') return style;

  const pair = findChildren(style, 'Pair').find(
    (candidate) => getChildText(candidate, 'key') === 'normal'
  );
  return findChild(pair, 'Style') ?? index.get(getChildText(pair, 'styleUrl'));
}

/** KML orders the channels as alpha, blue, green, red. */
function readColour(substyle: XmlElement | undefined): string | null {
  const text = getChildText(substyle, 'color');
  return parseColour(text.replace(/^#?(?:..)?(..)(..)(..)$/, '$3$2$1'));
}

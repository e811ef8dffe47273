// Host component names. The real components are slow to render, and every icon
// has several.
export default 'Svg';
export const Svg = 'Svg';
export const SvgXml = 'SvgXml';
export const Circle = 'Circle';
export const ClipPath = 'ClipPath';
export const Defs = 'Defs';
export const Ellipse = 'Ellipse';
export const G = 'G';
export const Line = 'Line';
export const LinearGradient = 'LinearGradient';
export const Path = 'Path';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const Rect = 'Rect';
export const Stop = 'Stop';

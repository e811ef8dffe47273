import { decodeHTMLStrict } from 'entities';

const TAG_PATTERN = /<(?:\/?[a-z]|!--)[^<>]*>/gi;
const LINE_END_TAG_PATTERN = /<(?:br|\/p|\/div|\/tr|\/li|\/h\d)\b[^<>]*>/gi;
const HIDDEN_ELEMENT_PATTERN = /<(script|style)\b[^]*?(?:<\/\1>|$)/gi;

/** Converts HTML, such as a KML description, to plain text. */
export function convertHtmlToText(html: string): string {
  const hasTags = html.search(TAG_PATTERN) >= 0;
  return decodeHTMLStrict(hasTags ? removeMarkup(html) : html).trim();
}

function removeMarkup(html: string): string {
  return html
    .replace(HIDDEN_ELEMENT_PATTERN, '')
    .replace(/<\/t[dh]>\s*/gi, ' ')
    .replace(LINE_END_TAG_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

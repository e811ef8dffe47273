import { expect, it } from 'vitest';

import { convertHtmlToText } from './html-text';

it('removes scripts, styles and comments', () => {
  const html =
    '<style>td{top:0}</style><script>if(a<b)c()</script><!-- x -->Hut';

  expect(convertHtmlToText(html)).toBe('Hut');
});

it('writes each table row as one line', () => {
  const row = '<tr>\n\n<td>Beds</td>\n\n<td>12</td>\n\n</tr>\n\n';

  expect(convertHtmlToText(row + row)).toBe('Beds 12\nBeds 12');
});

it('keeps the blank lines of text without tags', () => {
  expect(convertHtmlToText('Hut\n\nWater')).toBe('Hut\n\nWater');
});

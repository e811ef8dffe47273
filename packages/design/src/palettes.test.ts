import { getContrast, mix, parseToRgba } from 'color2k';
import { describe, expect, it } from 'vitest';

import { applyAlpha, palettes } from './palettes';

describe.each(Object.entries(palettes))('%s palette', (_name, palette) => {
  it.each([
    ['text', 'card'],
    ['secondaryText', 'card'],
    ['secondaryText', 'background'],
    ['primary', 'card'],
    ['success', 'card'],
    ['warning', 'card'],
    ['danger', 'card'],
    ['onAccent', 'primary'],
    ['onAccent', 'team'],
    ['onStale', 'stale'],
    ['onAccent', 'danger'],
  ])('gives %s on %s a contrast of 4.5', (foreground, background) => {
    const contrast = getContrast(palette[foreground], palette[background]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it("gives a field's label a contrast of 4.5", () => {
    const { card, fieldFill, secondaryText } = palette;
    const [, , , alpha] = parseToRgba(fieldFill);
    const fieldColor = mix(card, applyAlpha(fieldFill, 1), alpha);

    expect(getContrast(secondaryText, fieldColor)).toBeGreaterThanOrEqual(4.5);
  });
});

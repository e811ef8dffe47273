import { describe, expect, it } from 'vitest';

import { palettes } from './palettes';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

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
    const contrast = calculateContrast(
      palette[foreground],
      palette[background]
    );

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

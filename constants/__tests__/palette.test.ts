import { palettes, TONES } from '@/constants/palette';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

/** Relative luminance and contrast, as WCAG 2 defines them. */
function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  const grounds = [colors.page, colors.surface, colors.card].map(channels);

  test.each(TONES)('%s reads at 4.5:1 on every ground', (tone) => {
    const ratios = grounds.map((ground) => contrast(channels(colors[tone]), ground));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONES)('%s reads at 4.5:1 on its own tint', (tone) => {
    const text = channels(colors[tone]);
    const tints = grounds.map((ground) => ground.map((c, at) => 0.88 * c + 0.12 * text[at]));

    expect(Math.min(...tints.map((tint) => contrast(text, tint)))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONES)('a label reads at 4.5:1 on a fill of %s', (tone) => {
    expect(contrast(channels(colors.onFill), channels(colors[tone]))).toBeGreaterThanOrEqual(4.5);
  });

  test('a label reads at 4.5:1 on the sun', () => {
    expect(contrast(channels(colors.onSun), channels(colors.sun))).toBeGreaterThanOrEqual(4.5);
  });
});

import { DARK, LIGHT } from '@/presentation/theme/colours';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [lighter, darker] = pair.map(luminance).sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

// This covers the screens that a browser cannot reach, such as the lock screen.
test.each([LIGHT, DARK])('every pairing in the $scheme theme meets WCAG AA', ({ colours }) => {
  for (const ground of [colours.page, colours.card, colours.tint]) {
    for (const ink of [colours.text, colours.dim, colours.primary, colours.danger]) {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(colours.outline, ground)).toBeGreaterThanOrEqual(3);
  }
  expect(contrast(colours.onPrimary, colours.primary)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(colours.text, colours.line)).toBeGreaterThanOrEqual(4.5);
});

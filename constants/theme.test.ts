import { COLORS } from './theme';

const FILLS = ['pageBackground', 'cardBackground', 'insetBackground', 'primaryContainer', 'errorContainer'];

const TEXT_ON_FILL = [
  ...['text', 'textSubtle', 'primary', 'error'].flatMap((text) => FILLS.map((fill) => [text, fill])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onCardHeader', 'cardHeader'],
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  it.each(TEXT_ON_FILL)('%s on %s has a contrast of at least 5.7', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(5.7);
  });

  it.each(['pageBackground', 'cardBackground'])('outline on %s has a contrast of at least 3', (fill) => {
    expect(getContrastRatio(colors.outline, colors[fill])).toBeGreaterThanOrEqual(3);
  });
});

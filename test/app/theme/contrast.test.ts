import { THEMES } from '../../../src/theme/theme';

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const [darker, lighter] = colorPair
    .map(getLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

it.each(Object.values(THEMES))(
  'keeps text contrast at 4.5 in the $name theme',
  ({ colors }) => {
    const { text, textMuted, link, danger, worth, possible, unlikely } = colors;
    const pairs = [
      ...listPairs(
        [text, textMuted, link, danger, worth, possible, unlikely],
        [...colors.pageGradient, colors.surface],
      ),
      ...listPairs(
        [text, textMuted],
        [...colors.heroGradient, colors.surfaceVariant],
      ),
      ...listPairs([danger], colors.heroGradient),
      [text, colors.secondaryButton],
      [colors.primaryButtonText, colors.primaryButton],
    ];

    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  },
);

it.each(Object.values(THEMES))(
  "keeps the contrast of a control's border at 3 in the $name theme",
  ({ colors }) => {
    expect(
      getContrast([colors.controlBorder, colors.surface]),
    ).toBeGreaterThanOrEqual(3);
  },
);

import { DARK_COLORS, GRADIENT_COLORS, LIGHT_COLORS, TONES } from '../tokens';

// The WCAG 2 definitions of relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primaryText', 'successText', 'warningText', 'dangerText'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'surface', 'surfaceSecondary'].map((surface) => [text, surface]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['primary', 'success', 'danger'].map((fill) => ['onFill', fill]),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(GRADIENT_COLORS)('onFill on the gradient stop %s has a contrast of at least 4.5:1', (stopColor) => {
  expect(getContrastRatio(LIGHT_COLORS.onFill, stopColor)).toBeGreaterThanOrEqual(4.5);
});

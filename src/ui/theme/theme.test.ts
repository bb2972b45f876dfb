import { darkTheme, lightTheme, trackColors } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Each background lists its layers from the bottom up. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accentText', 'record'],
  surface: ['text', 'textMuted', 'accentText', 'record'],
  surfaceRaised: ['text', 'textMuted', 'accentText', 'record'],
  outline: ['text'],
  text: ['background'],
  accent: ['onAccent'],
  record: ['onRecord'],
  'background + accentTint': ['accentText'],
  'surface + accentTint': ['text', 'accentText'],
  'surface + recordTint': ['text'],
};

function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((byte) => parseInt(byte, 16));
  return [red, green, blue, alpha / 255];
}

/** The relative luminance of WCAG 2, after alpha compositing. */
function computeLuminance(layers) {
  const [red, green, blue] = [0, 1, 2].map((channelIndex) => {
    let value = 0;
    for (const channels of layers.map(parseColor)) {
      const alpha = channels[3];
      value = (1 - alpha) * value + (alpha * channels[channelIndex]) / 255;
    }
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the published contrast of #767676 on white', () => {
  expect(computeContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54, 2);
});

describe.each([
  ['dark', darkTheme.colors],
  ['light', lightTheme.colors],
])('the %s theme', (_themeName, colors) => {
  const colorPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textNames]) =>
    textNames.map((textName) => [textName, background]),
  );

  it.each(colorPairs)('has a contrast of at least 4.5 for %s on %s', (textName, background) => {
    const layers = background.split(' + ').map((colorName) => colors[colorName]);

    expect(computeContrast(colors[textName], layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(trackColors)('has a contrast of at least 4.5 for the name of a %s clip', (trackColor) => {
    expect(computeContrast(colors.onTrack, [trackColor])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(trackColors)('has a contrast of at least 4.5 on a muted %s clip', (trackColor) => {
    const layers = [colors.cell, colors.accentTint, `${trackColor}4D`];

    expect(computeContrast(colors.text, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

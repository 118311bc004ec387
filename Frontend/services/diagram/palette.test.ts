import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['accent', 'ok', 'warn', 'fail', 'inconclusive'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [tone, 'text', 'textMuted'].map((text) => [text, `${tone}Soft`])),
  ['onAccent', 'accent'],
  ['onHeader', 'header'],
  ['onHeaderMuted', 'header'],
];

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text colour of the %s palette has a contrast of 4.5 on its backgrounds', (_name, palette) => {
  expect(TEXT_PAIRS.filter(([text, background]) => computeContrast(palette[text], palette[background]) < 4.5)).toEqual(
    [],
  );
});

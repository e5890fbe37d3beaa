import { darkColors, lightColors } from '../tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = ['accent', 'error', 'warning', 'success'];
const textPairs = [
  ...['onSurface', 'onSurfaceVariant', ...tones].flatMap((text) => [
    [text, 'surface'],
    [text, 'background'],
  ]),
  ...tones.map((tone) => [tone, `${tone}Container`]),
  ['onSurfaceVariant', 'divider'],
  ['onPrimaryVariant', 'primary'],
  ['onPrimaryVariant', 'toast'],
  ['onPrimary', 'callAccept'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour meets WCAG AA on its backgrounds', (_, colors) => {
  expect(textPairs.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5)).toEqual(
    [],
  );
});

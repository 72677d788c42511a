import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_COLORS, LIGHT_COLORS } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];

/** Returns [text color name, surface name, surface color] for each pair in use. */
function listTextPairs(colors) {
  const onSurface = (textName, surfaceName) => [
    textName,
    surfaceName,
    colors[surfaceName],
  ];
  return [
    ...['text', ...TONES].flatMap(name => [
      onSurface(name, 'background'),
      onSurface(name, 'card'),
    ]),
    ...TONES.flatMap(tone => [
      [tone, `the ${tone} tint`, colors.tints[tone]],
      ['text', `the ${tone} tint`, colors.tints[tone]],
    ]),
    ...Object.entries(colors.skies).flatMap(([period, { top, bottom }]) => [
      ['text', `the top of the ${period} sky`, top],
      ['text', `the bottom of the ${period} sky`, bottom],
    ]),
    ...['text', 'neutral'].map(name => [
      name,
      'the user’s portrait tint',
      colors.portraitTints.user,
    ]),
    onSurface('neutral', 'border'),
    onSurface('onButton', 'button'),
    onSurface('onButton', 'dangerButton'),
    onSurface('onButton', 'toast'),
    onSurface('onHighlight', 'highlight'),
  ];
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(listTextPairs(colors))(
    '%s on %s reaches 4.5:1',
    (textName, _surfaceName, surfaceColor) => {
      expect(
        getContrastRatio(colors[textName], surfaceColor)
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  );

  test.each(['user', 'buddy', 'outline'])(
    '%s marks on a card reach 3:1',
    name => {
      expect(
        getContrastRatio(colors[name], colors.card)
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    }
  );
});

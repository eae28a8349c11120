import { THEMES, TONE_ROLES } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'raisedCard', 'panel', 'panelTile', 'tabBar'];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_TEXT_CONTRAST;
}

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, hues }) => {
  const listUnreadable = (pairs) =>
    pairs.filter(([foreground, background]) => !isReadable(colors[foreground], colors[background]));

  test('every text colour is readable on every surface', () => {
    const toneRoles = Object.values(TONE_ROLES).map((tone) => tone.foreground);
    const pairs = ['text', 'secondaryText', 'faintText', ...toneRoles].flatMap((role) =>
      SURFACES.map((surface) => [role, surface]),
    );

    expect(listUnreadable(pairs)).toEqual([]);
  });

  test('every tone is readable on its tint', () => {
    expect(
      listUnreadable(Object.values(TONE_ROLES).map((tone) => [tone.foreground, tone.tint])),
    ).toEqual([]);
  });

  test('a label is readable on every category fill', () => {
    expect(Object.values(hues).filter((hue) => !isReadable(hue.onFill, hue.fill))).toEqual([]);
  });
});

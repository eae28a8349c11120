import { getMaxFontScale, MAX_FONT_SCALE, typography } from './typography';

function getMaxFontSize(variant) {
  return Math.round(typography[variant].fontSize * getMaxFontScale(variant));
}

test.each(['rowTitle', 'body', 'caption', 'label'])('%s text can scale fully', (variant) => {
  expect(getMaxFontScale(variant)).toBe(MAX_FONT_SCALE);
});

test('the largest text setting keeps the styles in the same order of size', () => {
  const sizes = Object.keys(typography)
    .sort((left, right) => typography[left].fontSize - typography[right].fontSize)
    .map(getMaxFontSize);

  expect(sizes).toEqual([...sizes].sort((left, right) => left - right));
});

import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a custom font by weight. */
export const fontFamily = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

function defineStyle(
  weight: keyof typeof fontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle & { fontSize: number } {
  return { fontFamily: fontFamily[weight], fontSize, lineHeight, letterSpacing };
}

const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  amountInput: { ...tabularDigits, ...defineStyle('bold', 48, 62, -1.44) },
  headline: { ...tabularDigits, ...defineStyle('extraBold', 40, 48, -1.4) },
  screenTitle: defineStyle('extraBold', 30, 38, -0.9),
  currencySymbol: defineStyle('bold', 30, 38),
  pushedTitle: defineStyle('extraBold', 23, 29, -0.5),
  greeting: defineStyle('medium', 21, 28, -0.2),
  greetingName: defineStyle('extraBold', 21, 28, -0.4),
  title: defineStyle('bold', 20, 26, -0.2),
  heading: defineStyle('extraBold', 19, 24, -0.2),
  figure: { ...tabularDigits, ...defineStyle('extraBold', 19, 24, -0.38) },
  key: defineStyle('semiBold', 21, 26),
  rowTitle: defineStyle('semiBold', 16, 21),
  rowAmount: { ...tabularDigits, ...defineStyle('extraBold', 16, 21) },
  // A TextInput with a line height draws its text off-centre on iOS.
  input: { fontFamily: fontFamily.medium, fontSize: 16 },
  button: defineStyle('bold', 15, 20),
  body: defineStyle('medium', 15, 22),
  chip: defineStyle('semiBold', 14, 19),
  caption: defineStyle('medium', 13, 18),
  strongCaption: { ...tabularDigits, ...defineStyle('bold', 13, 18) },
  label: { ...defineStyle('bold', 11, 15, 1.43), textTransform: 'uppercase' },
  badge: defineStyle('bold', 11, 15),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text in a control that cannot grow, such as a tab or a key. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** The size, in points, of a row's title at `MAX_FONT_SCALE`. */
const MAX_SCALED_FONT_SIZE = typography.rowTitle.fontSize * MAX_FONT_SCALE;

/** A larger style scales less, as the system's own do, so that a heading's words stay whole. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
  return Math.min(Math.max(scale, MAX_COMPACT_FONT_SCALE), MAX_FONT_SCALE);
}

/** The mean advance of a formatted amount's characters, as a fraction of the font size. */
const FIGURE_CHARACTER_WIDTH = 0.58;

/** The font size, up to that of `variant`, at which `characterCount` characters fit in `width`. */
export function fitFontSize(variant: TextVariant, characterCount: number, width: number): number {
  const fittingSize = Math.floor(width / (characterCount * FIGURE_CHARACTER_WIDTH));
  return Math.max(Math.min(typography[variant].fontSize, fittingSize), typography.badge.fontSize);
}

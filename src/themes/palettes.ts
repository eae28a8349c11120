import type { CategoryColor } from '@waypurse/domain/records/tables/categories';

const lightColors = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  raisedCard: '#FFFFFF',
  pressed: '#EFF4F2',
  track: '#DFE9E6',
  outline: '#C2D4CF',
  strongOutline: '#6E8F87',
  gridline: '#E3EBE8',
  text: '#1A2622',
  secondaryText: '#44574F',
  faintText: '#52665F',
  brand: '#23524A',
  brandText: '#23524A',
  brandTint: '#D3E5E1',
  onBrand: '#FFFFFF',
  brandGlow: '#23524A4D',
  panel: '#D3E5E1',
  archLine: '#6E8F87',
  panelTile: '#FFFFFF',
  panelOutline: '#C2D4CF',
  positive: '#067028',
  positiveTint: '#DDF2E4',
  negative: '#C01642',
  negativeTint: '#F9EAEC',
  onNegative: '#FFFFFF',
  warning: '#8F5304',
  warningFill: '#C27400',
  warningTint: '#F7ECD7',
  switchThumb: '#FFFFFF',
  tabBar: '#EFF4F2',
  scrim: '#1F302A',
  shadow: '#1A262229',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  page: '#07110E',
  card: '#12201C',
  raisedCard: '#1A2B26',
  pressed: '#20342E',
  track: '#FFFFFF1F',
  outline: '#263A34',
  strongOutline: '#587A70',
  gridline: '#263A34',
  text: '#F1F5F2',
  secondaryText: '#C3D6D0',
  faintText: '#A3BAB3',
  brand: '#6FC0A8',
  brandText: '#8FD8C2',
  brandTint: '#1B3A32',
  onBrand: '#06211C',
  brandGlow: '#6FC0A84D',
  panel: '#12352E',
  archLine: '#5A8A7C',
  panelTile: '#24443E',
  panelOutline: '#3A5751',
  positive: '#7BFFA8',
  positiveTint: '#1B3D2E',
  negative: '#FFB0BF',
  negativeTint: '#3A1C21',
  onNegative: '#40071F',
  warning: '#F5B155',
  warningFill: '#F5B155',
  warningTint: '#3A2C18',
  switchThumb: '#FFFFFF',
  tabBar: '#111D19',
  scrim: '#000403',
  shadow: '#00000066',
};

/** A category's fill, and the colour of an icon or label drawn on that fill. */
interface Hue {
  fill: string;
  onFill: string;
}

const lightHues: Record<CategoryColor, Hue> = {
  orange: { fill: '#B45309', onFill: '#FFFFFF' },
  green: { fill: '#15803D', onFill: '#FFFFFF' },
  blue: { fill: '#1D5FC4', onFill: '#FFFFFF' },
  purple: { fill: '#8E44AD', onFill: '#FFFFFF' },
  brown: { fill: '#7A5140', onFill: '#FFFFFF' },
  teal: { fill: '#0F766E', onFill: '#FFFFFF' },
  indigo: { fill: '#4B45B8', onFill: '#FFFFFF' },
  cyan: { fill: '#0B749B', onFill: '#FFFFFF' },
  magenta: { fill: '#A81F5B', onFill: '#FFFFFF' },
  red: { fill: '#C2332B', onFill: '#FFFFFF' },
  gold: { fill: '#8A6A15', onFill: '#FFFFFF' },
  slate: { fill: '#566670', onFill: '#FFFFFF' },
};

const darkHues: Record<CategoryColor, Hue> = {
  orange: { fill: '#F7A862', onFill: '#3A2005' },
  green: { fill: '#6EDA96', onFill: '#05301A' },
  blue: { fill: '#7FB0FF', onFill: '#062347' },
  purple: { fill: '#C99BE0', onFill: '#2E0F3B' },
  brown: { fill: '#D2AC98', onFill: '#33190D' },
  teal: { fill: '#4FD1C5', onFill: '#04302C' },
  indigo: { fill: '#A9A6FA', onFill: '#17144D' },
  cyan: { fill: '#79D2F2', onFill: '#052B3A' },
  magenta: { fill: '#FF8FB4', onFill: '#40071F' },
  red: { fill: '#FF9488', onFill: '#430C07' },
  gold: { fill: '#E8C46A', onFill: '#2A2008' },
  slate: { fill: '#B0BFC7', onFill: '#16222A' },
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  hues: Record<CategoryColor, Hue>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, hues: lightHues },
  dark: { scheme: 'dark', colors: darkColors, hues: darkHues },
};

/** What a colour means. A tone other than `brand` always comes with a word, sign or icon. */
export type Tone = 'brand' | 'positive' | 'warning' | 'negative';

export const TONE_ROLES: Record<Tone, { foreground: ColorRole; fill: ColorRole; tint: ColorRole }> =
  {
    brand: { foreground: 'brandText', fill: 'brand', tint: 'brandTint' },
    positive: { foreground: 'positive', fill: 'positive', tint: 'positiveTint' },
    warning: { foreground: 'warning', fill: 'warningFill', tint: 'warningTint' },
    negative: { foreground: 'negative', fill: 'negative', tint: 'negativeTint' },
  };

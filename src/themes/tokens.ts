/** Every distance, in points. */
export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  /** Between a field's label and its control. */
  label: 6,
  sm: 8,
  md: 12,
  /** Between form fields, and a card's vertical padding. */
  field: 14,
  lg: 16,
  /** The screen's side margin, and the gap between sections. */
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  swatch: 3,
  field: 12,
  iconTile: 14,
  chip: 16,
  card: 18,
  sheet: 20,
  pill: 999,
} as const;

export const borderWidth = { container: 1, control: 1.5, ring: 2 } as const;

export const size = {
  touchTarget: 44,
  key: 48,
  field: 52,
  button: 54,
  addButton: 58,
  progressBar: 8,
  swatch: 9,
  arch: 48,
  grabberWidth: 40,
  tabIndicatorWidth: 30,
  /** The thickness of a grabber, a tab indicator or a coloured stripe. */
  stripe: 4,
  maxChipWidth: 240,
  minRowTextWidth: 104,
  multilineField: 88,
  dialogWidth: 360,
  /** The width of the app on a wide window. */
  columnWidth: 560,
} as const;

/** A window below `width` is narrow, and one below `height` is short. */
export const breakpoint = { width: 360, height: 740 } as const;

export const iconSize = { xs: 14, sm: 16, md: 20, lg: 24, xl: 28 } as const;
export const tileSize = { sm: 40, md: 44, lg: 54 } as const;

export const opacity = { disabled: 0.4, pressed: 0.75, scrim: 0.6 } as const;

export const motion = {
  sheetDurationMs: 250,
  doubleTapIntervalMs: 350,
  thumbSpring: { damping: 20, stiffness: 220, mass: 0.7 },
  pressedScale: 0.92,
} as const;

/** The offsets and blur of a `boxShadow`. Its colour comes from the palette. */
export const shadow = { raised: '0px 6px 18px' } as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radius = { field: 14, card: 16, dialog: 20, sheet: 22, hero: 24, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const typography = {
  display: { fontSize: 36, lineHeight: 40, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;

/** How far text grows with the phone's setting. */
export const maxTextScale = {
  usual: 2,
  /** For what stays on screen or stands beside other text, which would be left without room. */
  tight: 1.4,
  /** A headline is large already, and its words would break in the middle. */
  headline: 1.25,
  /** For a fixed number of columns, which have to fit the narrowest phone. */
  column: 1.2,
} as const;

export const SPRING = { damping: 15, stiffness: 150, mass: 1 } as const;

export const opacity = { pressed: 0.8, disabled: 0.45 } as const;

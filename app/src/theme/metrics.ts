export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { control: 12, card: 16, chip: 24, sheet: 24 } as const;

export const sizes = { control: 52, touch: 44, stripe: 4 } as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.28)',
} as const;

/** Fills a phone, and sits in the middle of a desktop window. */
export const column = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const;

/** The padded column in which cards are stacked. */
export const page = {
  ...column,
  padding: spacing.lg,
  gap: spacing.md,
} as const;

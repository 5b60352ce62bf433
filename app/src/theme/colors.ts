const light = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#EFF6FF',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BFDBFE',
  heroRaised: '#3B549A',
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of a control, which must stand out more than a dividing line. */
  outline: '#8794A8',
  text: '#0F172A',
  secondaryText: '#64748B',
  errorText: '#B91C1C',
  success: '#10B981',
  warning: '#F97316',
  error: '#DC2626',
  thumb: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  primaryTint: '#172B52',
  background: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  outline: '#64748B',
  text: '#F8FAFC',
  secondaryText: '#CBD5E1',
  errorText: '#FCA5A5',
  warning: '#F59E0B',
  error: '#EF4444',
  scrim: 'rgba(2, 6, 23, 0.75)',
};

export const palettes = { light, dark };

/** What a badge, banner or stripe means. Text is `ink` on `tint`, or `tint` on `deep` where that would glare. */
export const tones = {
  success: {
    ink: '#047857',
    tint: '#D1FAE5',
    deep: '#064E3B',
    accent: 'success',
  },
  warning: {
    ink: '#9A3412',
    tint: '#FED7AA',
    deep: '#4A2B0A',
    accent: 'warning',
  },
  error: { ink: '#B91C1C', tint: '#FEE2E2', deep: '#450A0A', accent: 'error' },
  info: { ink: '#1D4ED8', tint: '#DBEAFE', deep: '#172554', accent: 'primary' },
  neutral: {
    ink: '#334155',
    tint: '#E2E8F0',
    deep: '#334155',
    accent: 'outline',
  },
} as const satisfies Record<
  string,
  { ink: string; tint: string; deep: string; accent: ColorName }
>;

export type Tone = keyof typeof tones;

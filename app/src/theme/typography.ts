import type { TextStyle } from 'react-native';

const type = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
) => ({ fontSize, lineHeight, fontWeight });

const capitals = { textTransform: 'uppercase', letterSpacing: 0.5 } as const;

export const typography = {
  title: type(32, 38, '700'),
  screen: type(24, 32, '600'),
  section: type(18, 28, '600'),
  card: type(16, 24, '600'),
  button: { ...type(16, 24, '600'), ...capitals },
  body: type(15, 22, '400'),
  secondary: type(14, 20, '400'),
  label: type(14, 20, '600'),
  caption: type(12, 16, '400'),
  overline: { ...type(12, 16, '600'), ...capitals },
  badge: { ...type(11, 16, '500'), ...capitals },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

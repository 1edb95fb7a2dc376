import type { TextStyle } from 'react-native';

export const typography = {
  counter: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

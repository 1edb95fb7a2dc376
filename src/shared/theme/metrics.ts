export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radius = {
  pill: 9,
  input: 12,
  button: 14,
  card: 16,
  header: 20,
  sheet: 24,
  round: 999,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 12px 28px rgba(15, 23, 42, 0.14)',
  floating: '0 8px 20px rgba(37, 99, 235, 0.36)',
} as const;

/** The smallest touch target, in points, that a gloved hand hits reliably. */
export const TOUCH_TARGET_SIZE = 48;

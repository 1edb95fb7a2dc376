export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'info' | 'neutral';

interface ToneColors {
  /** Text and icons, on `tint` or on a surface. */
  text: string;
  tint: string;
  /** Strips, bars and other graphics that carry no text. */
  fill: string;
}

export type GradientColors = readonly [string, string, ...string[]];

const sharedColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  onPrimarySecondary: '#eff6ff',
  destructive: '#b91c1c',
  headerSurface: 'rgba(255, 255, 255, 0.1)',
  headerBorder: 'rgba(255, 255, 255, 0.2)',
  headerInset: 'rgba(15, 23, 42, 0.28)',
  scrim: '#0f172a',
};

export const lightColors = {
  ...sharedColors,
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceInset: '#f1f5f9',
  border: '#e2e8f0',
  controlOutline: '#7c8aa1',
  text: '#0f172a',
  textSecondary: '#526077',
  link: '#1d4ed8',
  primaryTint: '#eff6ff',
  selectedSegment: '#ffffff',
  onSelectedSegment: '#1d4ed8',
};

type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0b1020',
  surface: '#141a2b',
  surfaceInset: '#1b2236',
  border: '#27304a',
  controlOutline: '#66739a',
  text: '#f1f5f9',
  textSecondary: '#9aa5bd',
  link: '#7db4fb',
  primaryTint: '#17254a',
  selectedSegment: '#2563eb',
  onSelectedSegment: '#ffffff',
  scrim: '#000000',
};

export const lightTones: Record<Tone, ToneColors> = {
  primary: { text: lightColors.link, tint: lightColors.primaryTint, fill: '#2563eb' },
  danger: { text: '#b91c1c', tint: '#fee2e2', fill: '#ef4444' },
  warning: { text: '#92400e', tint: '#fef3c7', fill: '#f59e0b' },
  success: { text: '#047857', tint: '#d1fae5', fill: '#059669' },
  info: { text: '#1d4ed8', tint: '#dbeafe', fill: '#3b82f6' },
  neutral: { text: '#475569', tint: '#e2e8f0', fill: '#94a3b8' },
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: { text: darkColors.link, tint: darkColors.primaryTint, fill: '#2563eb' },
  danger: { text: '#fca5a5', tint: '#421b24', fill: '#ef4444' },
  warning: { text: '#fcd34d', tint: '#3a2f14', fill: '#f59e0b' },
  success: { text: '#6ee7b7', tint: '#12362e', fill: '#059669' },
  info: { text: '#93c5fd', tint: '#1a2f5a', fill: '#3b82f6' },
  neutral: { text: '#cbd5e1', tint: '#27304a', fill: '#94a3b8' },
};

export const lightHeaderGradient: GradientColors = ['#2563eb', '#1d4ed8', '#1e3a8a'];
export const darkHeaderGradient: GradientColors = ['#0f1e35', '#1a2e4a', '#1e3a5f'];
export const buttonGradient: GradientColors = ['#2563eb', '#1d4ed8'];

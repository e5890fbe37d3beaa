import type { TextStyle } from 'react-native';

export const lightColors = {
  primary: '#0A37F0',
  onPrimary: '#FFFFFF',
  onPrimaryVariant: '#DCE4FF',
  accent: '#1257E6',
  accentContainer: '#E8EFFE',
  background: '#EFF0F4',
  surface: '#FFFFFF',
  divider: '#E4E6EB',
  outline: '#858A94',
  onSurface: '#111318',
  onSurfaceVariant: '#62676F',
  error: '#C41C22',
  errorContainer: '#FDECEA',
  warning: '#8F5500',
  warningContainer: '#FFF4E5',
  success: '#16713C',
  successContainer: '#E6F4EB',
  thumb: '#FFFFFF',
  fab: '#4C4C4C',
  toast: '#2C2C2E',
  scrim: 'rgba(0, 0, 0, 0.35)',
  mediaBackground: '#000000',
  callGradientStart: '#0A2596',
  callGradientEnd: '#050E38',
  callSurface: 'rgba(255, 255, 255, 0.14)',
  callAccept: '#15803D',
  callDecline: '#D92D2D',
  callRecording: '#FF6B61',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#0A5CD6',
  accent: '#6CAEFF',
  accentContainer: '#16243A',
  background: '#000000',
  surface: '#1C1C1E',
  divider: '#2C2C2E',
  outline: '#74747A',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#A0A0A7',
  error: '#FF6B61',
  errorContainer: '#3A1512',
  warning: '#FFB340',
  warningContainer: '#2A1F08',
  success: '#30D158',
  successContainer: '#0E2716',
  thumb: '#545458',
  toast: '#3A3A3C',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const TONE_COLORS = {
  accent: { foreground: 'accent', container: 'accentContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', container: 'background' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

export function getToneColors(tone: Tone): { foreground: ColorName; container: ColorName } {
  return TONE_COLORS[tone];
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { control: 8, card: 14, bubble: 18, sheet: 20, pill: 999 } as const;
export const shadows = {
  bar: '0 -1px 6px rgba(0, 0, 0, 0.08)',
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.25)',
} as const;

export const TRANSITION_DURATION_MS = 180;
export const TOUCH_TARGET = 48;
/** The bottom padding that lets a list's last row scroll clear of the floating action button. */
export const FAB_CLEARANCE = 88;

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 29, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  bodyLarge: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

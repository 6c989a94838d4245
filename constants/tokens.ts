export const LIGHT_COLORS = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  surfaceSecondary: '#F3F4F6',
  text: '#1F2937',
  textSecondary: '#5B6472',
  border: '#E5E7EB',
  controlBorder: '#8590A2',
  primary: '#5469D4',
  primaryText: '#4453B8',
  primaryBackground: '#EEF2FF',
  primaryMuted: '#A9B4EA',
  success: '#047857',
  successText: '#047857',
  successBackground: '#D1FAE5',
  warningText: '#92400E',
  warningBackground: '#FEF3C7',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerBackground: '#FEE2E2',
  important: '#D97706',
  /** Content on `primary`, `success`, `danger` and the gradient. */
  onFill: '#FFFFFF',
  onFillTrack: 'rgba(255, 255, 255, 0.3)',
  toastBackground: '#1F2937',
  backdrop: 'rgba(15, 20, 30, 0.5)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0F141E',
  surface: '#1B2230',
  surfaceSecondary: '#252E3F',
  text: '#F3F4F6',
  textSecondary: '#9CA3AF',
  border: '#2B3445',
  primaryText: '#A5B4FC',
  primaryBackground: '#272F55',
  primaryMuted: '#4B5899',
  successText: '#6EE7B7',
  successBackground: '#12372C',
  warningText: '#FCD34D',
  warningBackground: '#3D3012',
  dangerText: '#FCA5A5',
  dangerBackground: '#451C1F',
  important: '#FBBF24',
  toastBackground: '#364158',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const GRADIENT_COLORS = ['#5469D4', '#4F46E5'] as const;

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceSecondary' },
  primary: { foreground: 'primaryText', background: 'primaryBackground' },
  success: { foreground: 'successText', background: 'successBackground' },
  warning: { foreground: 'warningText', background: 'warningBackground' },
  danger: { foreground: 'dangerText', background: 'dangerBackground' },
  inverse: { foreground: 'onFill', background: 'toastBackground' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const TYPOGRAPHY = {
  amount: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  tabTitle: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  recordName: { fontSize: 22, lineHeight: 29, fontWeight: '700' },
  statistic: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;
export const RADIUS = { input: 10, card: 12, chip: 16, sheet: 16, round: 999 } as const;
export const CARD_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.06)';
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;

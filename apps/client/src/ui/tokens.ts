export type Tone = 'green' | 'violet' | 'blue' | 'amber' | 'rose' | 'red' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: typeof LIGHT_COLORS;
  tones: Record<Tone, { foreground: string; tint: string }>;
}

const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  muted: '#EFEDE7',
  border: '#E5E2DA',
  inputBorder: '#85918C',
  text: '#1A2723',
  textSecondary: '#56645F',
  primary: '#12664F',
  /** Between the green tint and `primary`, behind `text`. */
  primaryMuted: '#A4D8C1',
  onPrimary: '#FFFFFF',
  like: '#D02F51',
  error: '#B3261E',
  sun: '#F5C451',
  scrim: 'rgba(16, 22, 20, 0.6)',
  /** Text and its backing over a photo. */
  onPhoto: '#FFFFFF',
  photoOverlay: 'rgba(16, 22, 20, 0.72)',
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    green: { foreground: '#12664F', tint: '#DFF1E8' },
    violet: { foreground: '#5B3FB5', tint: '#ECE7FB' },
    blue: { foreground: '#155E96', tint: '#E0EFFA' },
    amber: { foreground: '#7D5200', tint: '#FDF0CF' },
    rose: { foreground: '#A8324F', tint: '#FCE5EA' },
    red: { foreground: '#B3261E', tint: '#FCE8E6' },
    neutral: { foreground: '#56645F', tint: '#EFEDE7' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#101614',
    surface: '#1A2320',
    muted: '#25302C',
    border: '#2B3733',
    inputBorder: '#6B7B75',
    text: '#EDF2EF',
    textSecondary: '#A2B1AB',
    primary: '#6FD3AE',
    primaryMuted: '#28634E',
    onPrimary: '#06281D',
    like: '#FF7D98',
    error: '#FFA49C',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    green: { foreground: '#6FD3AE', tint: '#15362B' },
    violet: { foreground: '#C0AEFF', tint: '#2B2447' },
    blue: { foreground: '#8CC8F5', tint: '#16304A' },
    amber: { foreground: '#F5C860', tint: '#3B2F10' },
    rose: { foreground: '#FF9FB4', tint: '#431F29' },
    red: { foreground: '#FFA49C', tint: '#451D1A' },
    neutral: { foreground: '#A2B1AB', tint: '#25302C' },
  },
};

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  display: 'Fraunces_600SemiBold',
  regular: 'PlusJakartaSans_400Regular',
  italic: 'PlusJakartaSans_400Regular_Italic',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  boldItalic: 'PlusJakartaSans_700Bold_Italic',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.display, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
} as const;

export const RADIUS = { card: 20, button: 16, field: 14, pill: 999 } as const;
export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const READING_WIDTH = 680;

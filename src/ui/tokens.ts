export const HUES = ['red', 'orange', 'yellow', 'green', 'blue', 'purple'] as const;
export type Hue = (typeof HUES)[number];

export interface ColorPair {
  foreground: string;
  background: string;
}

const lightColors = {
  background: '#F4F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBE6',
  border: '#E1E4DE',
  text: '#141A18',
  textMuted: '#59635F',
  accent: '#0A6B58',
  onAccent: '#FFFFFF',
  accentMuted: '#D9EEE6',
  danger: '#B3261E',
  dangerMuted: '#FCE7E4',
  warning: '#9A4A00',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  hues: Record<Hue, ColorPair>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  hues: {
    red: { foreground: '#B3261E', background: '#FCE7E4' },
    orange: { foreground: '#9A4A00', background: '#FDEBD8' },
    yellow: { foreground: '#765C00', background: '#FBF2CC' },
    green: { foreground: '#216B2E', background: '#E0F2DE' },
    blue: { foreground: '#1A59B8', background: '#E1ECFC' },
    purple: { foreground: '#6A3DC2', background: '#EDE6FB' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0C100F',
    surface: '#181E1C',
    surfaceMuted: '#232B28',
    border: '#2A3330',
    text: '#EDF2EF',
    textMuted: '#9DAAA5',
    accent: '#63DDB9',
    onAccent: '#04241C',
    accentMuted: '#15352C',
    danger: '#FF9C92',
    dangerMuted: '#37201E',
    warning: '#FFB877',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  hues: {
    red: { foreground: '#FF9C92', background: '#37201E' },
    orange: { foreground: '#FFB877', background: '#352617' },
    yellow: { foreground: '#EBD06A', background: '#2F2A14' },
    green: { foreground: '#92DB9A', background: '#19301D' },
    blue: { foreground: '#97BFFF', background: '#19283F' },
    purple: { foreground: '#C5ABFF', background: '#2A2242' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 12, field: 14, card: 20, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.2)';

/** The style of an illustration that does not mirror in right-to-left languages. */
export const FIXED_DIRECTION_STYLE = { direction: 'ltr' } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_500Medium',
} as const;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontFamily: fontFamilies.bold, letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  headline: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  secret: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.monospace },
  otpCode: { fontSize: 32, lineHeight: 38, fontFamily: fontFamilies.semibold },
} as const;

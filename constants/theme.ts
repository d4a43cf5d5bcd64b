import type { TextStyle } from 'react-native';

export type ColorTokens = {
  pageBackground: string;
  cardBackground: string;
  insetBackground: string;
  divider: string;
  outline: string;
  text: string;
  textSubtle: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  cardHeader: string;
  onCardHeader: string;
  error: string;
  errorContainer: string;
  illustrationFill: string;
  scrim: string;
};

export type ColorName = keyof ColorTokens;
export type ThemeName = 'light' | 'dark';

export const COLORS: Record<ThemeName, ColorTokens> = {
  light: {
    pageBackground: '#FAF9F5',
    cardBackground: '#FFFFFF',
    insetBackground: '#F0EEE7',
    divider: '#E2DFD5',
    outline: '#8F8B7E',
    text: '#181B19',
    textSubtle: '#54564F',
    primary: '#0A523B',
    onPrimary: '#FAF9F5',
    primaryContainer: '#E3ECE5',
    cardHeader: '#0A523B',
    onCardHeader: '#FAF9F5',
    error: '#9A3324',
    errorContainer: '#F7E9E4',
    illustrationFill: '#C5D6BC',
    scrim: '#181B1966',
  },
  dark: {
    pageBackground: '#161C19',
    cardBackground: '#1F2723',
    insetBackground: '#2A332E',
    divider: '#37423B',
    outline: '#738074',
    text: '#EEEADD',
    textSubtle: '#B7B8AB',
    primary: '#ABCB9F',
    onPrimary: '#161C19',
    primaryContainer: '#2A3B30',
    cardHeader: '#2A3B30',
    onCardHeader: '#EEEADD',
    error: '#F0A091',
    errorContainer: '#3A2925',
    illustrationFill: '#3D5441',
    scrim: '#000000A6',
  },
};

/** Keyed by the colour word in a tee's name. The same in both themes. */
export const TEE_COLORS = {
  white: '#FFFFFF',
  yellow: '#E8C33C',
  red: '#C2412F',
  blue: '#2F5E9E',
  green: '#2F7D4F',
  black: '#1B1B1B',
  gold: '#C29A33',
  silver: '#C3C6C9',
  bronze: '#A26B3B',
  orange: '#E0812F',
  purple: '#6E4A94',
  burgundy: '#7A2437',
  pink: '#E292AE',
  navy: '#1F3358',
  brown: '#70503A',
  grey: '#8A8D8F',
  gray: '#8A8D8F',
};

export const FONT_FAMILIES = { medium: 'Fraunces_500Medium', semiBold: 'Fraunces_600SemiBold' } as const;

export const TYPOGRAPHY = {
  resultLarge: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 56, lineHeight: 62 },
  resultValue: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 32, lineHeight: 36 },
  screenTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 30, lineHeight: 38 },
  cardTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 23, lineHeight: 30 },
  // The letter spacing keeps the decimal point clear of the digits.
  inputValue: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: 0.6 },
  sectionHeading: { fontFamily: FONT_FAMILIES.medium, fontSize: 20, lineHeight: 26 },
  controlLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 23 },
  compactLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  tableText: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18, letterSpacing: 0.3 },
  tabLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  bodyText: { fontSize: 16, lineHeight: 22 },
  secondaryText: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits on the system text size: for body text, for display sizes, and inside fixed grids. */
export const MAX_FONT_SCALE = { body: 2, display: 1.4, grid: 1.2 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { input: 8, card: 12, sheet: 20, pill: 999 };
export const SIZES = { touchTarget: 44, button: 52, teeMarker: 12 };
export const ICON_SIZES = { small: 16, medium: 20, large: 24, xlarge: 32 };

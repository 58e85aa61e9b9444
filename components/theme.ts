import { type TextStyle, useColorScheme, type ViewStyle } from 'react-native';

export type Tone = 'neutral' | 'primary' | 'amber' | 'violet' | 'cyan' | 'green' | 'red';

interface ToneColors {
  /** Readable on `tint`, `soft` and every surface. */
  text: string;
  /** Behind pills, strips and icon tiles. */
  tint: string;
  /** Behind larger areas. */
  soft: string;
  /** A strong fill that carries `color.onSolid`. */
  solid: string;
}

const lightColors = {
  primary: '#2563eb',
  link: '#2563eb',
  onSolid: '#ffffff',
  page: '#f9fafb',
  surface: '#ffffff',
  fill: '#f3f4f6',
  line: '#e5e7eb',
  border: '#d1d5db',
  text: '#111827',
  secondary: '#374151',
  muted: '#6b7280',
  slate: '#374151',
  scrim: 'rgba(17, 24, 39, 0.5)',
  black: '#000000',
};

interface Theme {
  scheme: 'light' | 'dark';
  color: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

const light: Theme = {
  scheme: 'light',
  color: lightColors,
  tones: {
    neutral: { text: '#374151', tint: '#e5e7eb', soft: '#f3f4f6', solid: '#6b7280' },
    primary: { text: '#1e40af', tint: '#dbeafe', soft: '#eff6ff', solid: '#2563eb' },
    amber: { text: '#92400e', tint: '#fef3c7', soft: '#fffbeb', solid: '#b45309' },
    violet: { text: '#5b21b6', tint: '#ede9fe', soft: '#f5f3ff', solid: '#6d28d9' },
    cyan: { text: '#155e75', tint: '#cffafe', soft: '#ecfeff', solid: '#0e7490' },
    green: { text: '#166534', tint: '#dcfce7', soft: '#f0fdf4', solid: '#15803d' },
    red: { text: '#b91c1c', tint: '#fee2e2', soft: '#fef2f2', solid: '#dc2626' },
  },
};

const dark: Theme = {
  scheme: 'dark',
  color: {
    ...lightColors,
    link: '#7db4fc',
    page: '#0b1120',
    surface: '#151d2e',
    fill: '#222c3f',
    line: '#2a3549',
    border: '#44516a',
    text: '#f3f4f6',
    secondary: '#d1d5db',
    muted: '#9ca3af',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: { text: '#d1d5db', tint: '#2f3a4f', soft: '#222c3f', solid: '#6b7280' },
    primary: { text: '#bfdbfe', tint: '#1e3a73', soft: '#182747', solid: '#2563eb' },
    amber: { text: '#fcd34d', tint: '#47320f', soft: '#2e2514', solid: '#b45309' },
    violet: { text: '#d0c4fe', tint: '#382670', soft: '#261f4a', solid: '#7c3aed' },
    cyan: { text: '#8ce9f7', tint: '#12414f', soft: '#122c3a', solid: '#0e7490' },
    green: { text: '#86efac', tint: '#15432a', soft: '#132d24', solid: '#15803d' },
    red: { text: '#fca5a5', tint: '#561d22', soft: '#351b24', solid: '#dc2626' },
  },
};

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const size = { target: 44, control: 56, column: 640 };

/** Keeps content in a centred column on a wide window. */
export const column: ViewStyle = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typeScale = {
  display: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  cardTitle: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Makes a hook for styles that depend on the theme. They are built once for each scheme. */
export function themed<Styles>(build: (theme: Theme) => Styles): () => Styles {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (built[theme.scheme] ??= build(theme));
  };
}

/** The colour of text or an icon, by its meaning. */
export type Ink = Tone | 'text' | 'secondary' | 'muted' | 'link' | 'onSolid';

function isTone(ink: Ink): ink is Tone {
  return ink in light.tones;
}

export function useInk(ink: Ink): string {
  const { color, tones } = useTheme();
  return isTone(ink) ? tones[ink].text : color[ink];
}

/** The one source of colours, fonts and radii. Tailwind, the app config and the icons read it too. */

const LIGHT = {
  paper: '#FBF9F2',
  sheet: '#FFFFFF',
  well: '#EEEEEE',
  rule: '#D1D1D1',
  ink: '#2F2F30',
  soft: '#5F5E67',
  faint: '#6B6975',
  accent: '#83537D',
  danger: '#B23A50',
  warning: '#8F5400',
  success: '#2A7430',
  shade: '#0000008C',
};

export type Tone = keyof typeof LIGHT;
export type Palette = Readonly<Record<Tone, string>>;

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

export const PALETTES = {
  light: LIGHT,
  dark: {
    paper: '#060417',
    sheet: '#14101C',
    well: '#1C1424',
    rule: '#2D2438',
    ink: '#F0E8F0',
    soft: '#A898A8',
    faint: '#908A96',
    accent: '#C088A0',
    danger: '#E07488',
    warning: '#FF9500',
    success: '#4CAF51',
    shade: LIGHT.shade,
  },
  /** Around a code that a scanner reads, whatever the system's theme. */
  till: { ...LIGHT, paper: WHITE },
} as const satisfies Record<string, Palette>;

export type Scheme = keyof typeof PALETTES;

export const CARD_COLORS = {
  indigo: '#5C6BC0',
  yellow: '#FFD54F',
  pink: '#F06292',
  green: '#66BB6A',
  cyan: '#26C6DA',
  orange: '#FF8A65',
  plum: '#83537D',
  teal: '#00796B',
  sand: '#D7CCC8',
  slate: '#455A64',
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const RADII = { search: 2, chip: 4, row: 12, surface: 16, hero: 20, full: 9999 } as const;

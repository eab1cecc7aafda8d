import type { TextStyle } from 'react-native';

export const colors = {
  page: '#131313',
  photoPage: '#000000',
  sheet: '#1A1A1A',
  panel: '#1E1E1E',
  placeholder: '#2A2A2A',
  chip: '#333333',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.12)',
  outline: 'rgba(255, 255, 255, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  inset: 'rgba(0, 0, 0, 0.1)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.8)',
  textMuted: 'rgba(255, 255, 255, 0.62)',
  textInverse: '#131313',
  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  accentSurface: 'rgba(255, 107, 157, 0.12)',
  success: '#6FD9A3',
  warning: '#FFC96B',
  danger: '#FF8A80',
} as const;
export type ColorToken = keyof typeof colors;

function createBlack(alpha: number): string {
  return `rgba(0, 0, 0, ${alpha})`;
}

export const gradients = {
  accent: [colors.accent, colors.accentEnd],
  photoTop: [0.7, 0.65, 0.58, 0].map(createBlack),
  photoBottom: [0, 0.7, 1].map(createBlack),
  scanLine: ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0.35)'],
  fabricFolds: [0.16, 0, 0.08, 0, 0, 0.08, 0, 0.16].map(createBlack),
  pageBottom: ['rgba(19, 19, 19, 0)', colors.page],
} as const;

/** The colors of drawn figures and garments. */
export const illustrationColors = {
  people: {
    light: { skin: '#F2C9AE', shade: '#E0AC8E', hair: '#A5532B', lips: '#C9625F' },
    medium: { skin: '#CF9468', shade: '#B67A50', hair: '#35211A', lips: '#A4473F' },
    deep: { skin: '#8A573A', shade: '#70432B', hair: '#1C1413', lips: '#5E2528' },
  },
  ink: '#241816',
  cream: '#F3E7D7',
  teal: '#2F7F7A',
  gold: '#E0A93F',
  terracotta: '#C8603F',
  olive: '#7C8A4A',
  berry: '#8E2440',
  plum: '#6E3F66',
  denim: '#3F5E86',
  blush: '#E9B7B0',
  sky: '#A9CBD8',
  stone: '#D8D6D2',
  sand: '#D9C2A3',
} as const;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;

export const radii = { thumbnail: 8, card: 12, toast: 16, dialog: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  chip: 36,
  header: 60,
  tabBar: 64,
  tabBarGap: 10,
} as const;

export const typography = {
  display: { fontSize: 112, lineHeight: 124, fontWeight: '800' },
  hero: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  lead: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export const floatingShadow = '0 8px 24px rgba(0, 0, 0, 0.5)';

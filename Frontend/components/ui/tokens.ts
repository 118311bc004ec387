import type { TextStyle } from 'react-native';

import type { AlignmentStatus } from '../../services/domain';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 6, panel: 8, round: 999 } as const;
export const sizes = {
  touchTarget: 48,
  primaryTarget: 56,
  icon: 22,
  maxContentWidth: 680,
  maxDialogWidth: 440,
} as const;
export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

const TABULAR_FIGURES: TextStyle = { fontFamily: fontFamilies.semibold, fontVariant: ['tabular-nums'] };

export const typography = {
  /** Live values, legible from two metres. */
  live: { ...TABULAR_FIGURES, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  value: { ...TABULAR_FIGURES, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

const lightColors = {
  background: '#ECEFF2',
  surface: '#FFFFFF',
  surfaceMuted: '#E1E5EA',
  border: '#CBD1D9',
  borderStrong: '#737E8B',
  text: '#14181D',
  textMuted: '#4A5461',
  accent: '#0B57D0',
  accentSoft: '#DFEAFC',
  onAccent: '#FFFFFF',
  header: '#1B2027',
  onHeader: '#F4F6F8',
  onHeaderMuted: '#B3BCC8',
  onHeaderAccent: '#7DB2FF',
  ok: '#0C6634',
  okSoft: '#DBF2E3',
  warn: '#7D4E00',
  warnSoft: '#FDECC4',
  fail: '#B01E18',
  failSoft: '#FCE3E1',
  inconclusive: '#3D4652',
  inconclusiveSoft: '#E1E5EA',
  laser: '#E5261F',
  machineBody: '#DDE2E8',
  machineDetail: '#B9C1CC',
  machineOutline: '#4A5461',
  scrim: 'rgba(10, 12, 15, 0.6)',
} satisfies Record<AlignmentStatus | `${AlignmentStatus}Soft`, string> & Record<string, string>;

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0F1216',
    surface: '#1B2027',
    surfaceMuted: '#2A313A',
    border: '#363E49',
    borderStrong: '#85909E',
    text: '#EFF2F5',
    textMuted: '#ACB6C2',
    accent: '#7DB2FF',
    accentSoft: '#172D4E',
    onAccent: '#06183A',
    ok: '#66D795',
    okSoft: '#12311F',
    warn: '#F5BE4F',
    warnSoft: '#392B0C',
    fail: '#FF928A',
    failSoft: '#42191A',
    inconclusive: '#CDD4DD',
    inconclusiveSoft: '#2A313A',
    laser: '#FF5148',
    machineBody: '#323A45',
    machineDetail: '#4A5563',
    machineOutline: '#A2ADBA',
    scrim: 'rgba(0, 0, 0, 0.72)',
  },
};

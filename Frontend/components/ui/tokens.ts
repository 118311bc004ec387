import type { TextStyle } from 'react-native';

import { type ColorName, DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../../services/diagram/palette';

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
  liveLarge: { ...TABULAR_FIGURES, fontSize: 72, lineHeight: 84, letterSpacing: -1.5 },
  value: { ...TABULAR_FIGURES, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  valueSmall: { ...TABULAR_FIGURES, fontSize: 24, lineHeight: 28, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type { ColorName };

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const lightTheme: Theme = { isDark: false, colors: LIGHT_PALETTE };
export const darkTheme: Theme = { isDark: true, colors: DARK_PALETTE };

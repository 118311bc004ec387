import type { AlignmentStatus } from '../domain';

/** The colours of the screens and the drawings. The PDF uses the light ones. */
export const LIGHT_PALETTE = {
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

export type ColorName = keyof typeof LIGHT_PALETTE;

export type Palette = Record<ColorName, string>;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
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
};

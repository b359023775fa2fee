export const lightColors = {
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F3E4',
  secondary: '#66BB6A',
  accent: '#A5D6A7',

  deepGreen: '#124820',
  deepGreenLight: '#1F6630',
  deepTrack: '#0B2812',
  onDeep: '#FFFFFF',
  onDeepMuted: '#C8E6C9',
  rewardOnDeep: '#FFD66B',

  background: '#F5F7F5',
  surface: '#FFFFFF',
  inset: '#EEF6EB',
  border: '#D7E4D7',
  borderStrong: '#849488',
  track: '#D7E4D7',

  heading: '#183221',
  text: '#1B1B1B',
  muted: '#56615A',

  glass: 'rgba(255, 255, 255, 0.92)',
  glassRim: '#FFFFFF',
  darkGlass: 'rgba(18, 72, 32, 0.8)',
  darkGlassRim: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(13, 22, 16, 0.55)',

  reward: '#F9A825',
  onReward: '#2B1F00',
  rewardText: '#7B5A00',
  rewardTint: '#FFF3D6',
  report: '#E8710A',
  reportText: '#8A4712',
  reportTint: '#FDEEE0',
  planting: '#00838F',
  plantingText: '#006B75',
  plantingTint: '#E0F1F2',
  error: '#C62828',
  errorTint: '#FCECEC',
  info: '#1565C0',
  infoTint: '#E6EFFA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#81C784',
  onPrimary: '#0B2410',
  primaryTint: '#25402A',
  secondary: '#4C8F50',
  accent: '#2F5A35',

  deepGreen: '#0E2A16',
  deepGreenLight: '#184524',
  deepTrack: '#06150A',
  onDeep: '#FFFFFF',
  onDeepMuted: '#B5D8B7',
  rewardOnDeep: '#FFD66B',

  background: '#0F1611',
  surface: '#18221B',
  inset: '#1F2D23',
  border: '#2C3D31',
  borderStrong: '#6B7F70',
  track: '#2C3D31',

  heading: '#EAF4EC',
  text: '#E3E9E4',
  muted: '#A3B1A7',

  glass: 'rgba(24, 34, 27, 0.94)',
  glassRim: '#425647',
  darkGlass: 'rgba(14, 42, 22, 0.86)',
  darkGlassRim: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.65)',

  reward: '#F9A825',
  onReward: '#2B1F00',
  rewardText: '#FFD66B',
  rewardTint: '#3D3216',
  report: '#F29A4A',
  reportText: '#F8C08C',
  reportTint: '#38291A',
  planting: '#4DD0E1',
  plantingText: '#4DD0E1',
  plantingTint: '#173436',
  error: '#F28B82',
  errorTint: '#3A2220',
  info: '#90CAF9',
  infoTint: '#1A2C3B',
};

/** Android draws shadows through a translucent fill, so glass is opaque there. */
export function withOpaqueGlass(colors: Colors): Colors {
  return { ...colors, glass: colors.surface, darkGlass: colors.deepGreen };
}

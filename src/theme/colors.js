const sharedColors = {
  onFill: '#FFFFFF',
  points: '#FFC247',
  onPoints: '#14161C',
  opponentFill: '#B5471B',
  transparent: 'transparent',
  heroBorder: '#2A2F3A',
  heroMapWater: '#101A33',
  heroMapLand: '#262A34',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  heroSurface: '#14161C',
  inverseSurface: '#14161C',
  onInverse: '#FFFFFF',
  control: 'rgba(20, 28, 56, 0.06)',
  track: '#E6E8EC',
  muted: '#D8DBE2',
  mutedLine: '#A9B0BF',
  border: '#E6E8EC',
  scrim: 'rgba(11, 12, 16, 0.5)',
  text: '#14161C',
  textSecondary: '#5B6170',
  accent: '#2346E6',
  accentFill: '#2346E6',
  accentSubtle: '#E9EDFE',
  success: '#086B4A',
  successSubtle: '#E3F6EE',
  warning: '#8A5200',
  warningLine: '#C48100',
  warningSubtle: '#FFF2DA',
  danger: '#B42323',
  dangerFill: '#C92A2A',
  dangerSubtle: '#FDECEC',
  opponent: '#D4541A',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B0C10',
  surface: '#181B22',
  raisedSurface: '#454C5C',
  heroSurface: '#1F232C',
  inverseSurface: '#FFFFFF',
  onInverse: '#14161C',
  control: 'rgba(255, 255, 255, 0.1)',
  track: '#2A2F3A',
  muted: '#454C5C',
  mutedLine: '#767E8F',
  border: '#2A2F3A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  textSecondary: '#A9B0BF',
  accent: '#8AA2FF',
  accentFill: '#3A5BF0',
  accentSubtle: '#232B4D',
  success: '#5AD6A4',
  successSubtle: '#16352C',
  warning: '#FFC247',
  warningLine: '#FFC247',
  warningSubtle: '#3A2F17',
  danger: '#FF8A8A',
  dangerFill: '#C92A2A',
  dangerSubtle: '#3E2126',
  opponent: '#FF9466',
};

/** The dark colours, with surfaces that stand out against the hero surface of `pageColors`. */
export function createHeroColors(pageColors) {
  return {
    ...darkColors,
    background: pageColors.heroSurface,
    heroSurface: pageColors.heroSurface,
    accentFill: pageColors.accentFill,
    surface: darkColors.control,
    track: 'rgba(255, 255, 255, 0.14)',
  };
}

/** Each has a contrast of at least 4.5:1 with a white initial. */
export const avatarColors = ['#0B7F57', '#B5471B', '#6B3FD4', '#0E7490', '#2346E6', '#B0266B'];

/** The ends of each rim's gradient. */
export const medalMetals = {
  bronze: { highlight: '#F3C29C', shade: '#A0562B' },
  silver: { highlight: '#E9EDF4', shade: '#8C97AB' },
  gold: { highlight: '#FFE79E', shade: '#C98506' },
};

export const earnedMedalColors = {
  face: '#14161C',
  text: '#FFFFFF',
  artByMetric: { distance: '#3A5BF0', elevation: '#1FA871', time: '#7443D9', rides: '#F2812F' },
};

export const unearnedMedalColors = {
  light: {
    highlight: '#F1F2F5',
    shade: '#CDD1D9',
    face: '#8B919E',
    art: '#B4B9C3',
    text: '#FFFFFF',
  },
  dark: {
    highlight: '#5C6373',
    shade: '#3A404D',
    face: '#262A34',
    art: '#4A5161',
    text: '#C5CAD5',
  },
};

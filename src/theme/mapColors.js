import { darkColors, lightColors } from './colors';

const markerColors = {
  marker: lightColors.accentFill,
  markerContrast: lightColors.inverseSurface,
  onMarker: lightColors.onFill,
  clusterStroke: darkColors.accent,
  cursor: lightColors.gradientSevere,
  highlight: lightColors.points,
  position: darkColors.success,
};

/** By the map's own colour scheme, which is dark on a hero whatever the theme is. */
export const mapColors = {
  light: {
    ...markerColors,
    water: '#CFDDF5',
    land: '#FBFAF6',
    label: lightColors.textSecondary,
    line: lightColors.accent,
    lineCasing: lightColors.surface,
  },
  dark: {
    ...markerColors,
    water: darkColors.heroMapWater,
    land: darkColors.heroMapLand,
    label: darkColors.textSecondary,
    line: darkColors.text,
    lineCasing: darkColors.background,
  },
};

import { createHeroColors, darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './dimensions';
import { fonts, typography } from './typography';

const shadows = {
  accent: { boxShadow: '0 6px 16px rgba(35, 70, 230, 0.3)' },
  floating: { boxShadow: '0 8px 24px rgba(11, 12, 16, 0.26)' },
  raised: { boxShadow: '0 1px 3px rgba(11, 12, 16, 0.16)' },
};

function createTheme({ colors, isDark, isHero = false }) {
  return { colors, isDark, isHero, fonts, radii, shadows, sizes, spacing, typography };
}

export const pageThemes = {
  light: createTheme({ colors: lightColors, isDark: false }),
  dark: createTheme({ colors: darkColors, isDark: true }),
};

export const heroThemes = {
  light: createTheme({ colors: createHeroColors(lightColors), isDark: true, isHero: true }),
  dark: createTheme({ colors: createHeroColors(darkColors), isDark: true, isHero: true }),
};

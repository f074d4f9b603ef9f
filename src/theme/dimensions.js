export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = { hero: 32, sheet: 28, card: 20, thumbnail: 14, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 54,
  thumbnail: 68,
  compactThumbnail: 56,
  heroMap: 216,
  compactHeroMap: 164,
  tabBar: 66,
};

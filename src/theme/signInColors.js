export const illustrationColors = {
  water: '#0D1630',
  land: '#202A4B',
  coastline: '#2C3966',
};

/** Set by Google's sign-in branding guidelines, for both themes. */
export const googleColors = {
  fill: '#FFFFFF',
  label: '#1F1F1F',
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};

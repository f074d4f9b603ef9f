/** For each tone, the keys in the theme's `colors` of a fill and of the content on it. */
export const TONE_COLORS = {
  neutral: { fill: 'control', content: 'textSecondary' },
  primary: { fill: 'accentFill', content: 'onFill' },
  accent: { fill: 'accentSubtle', content: 'accent' },
  success: { fill: 'successSubtle', content: 'success' },
  warning: { fill: 'warningSubtle', content: 'warning' },
  danger: { fill: 'dangerSubtle', content: 'danger' },
  points: { fill: 'points', content: 'onPoints' },
};

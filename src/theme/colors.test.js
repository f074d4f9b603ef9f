import { processColor } from 'react-native';
import { avatarColors } from './colors';
import { heroThemes, pageThemes } from './themes';
import { TONE_COLORS } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...['background', 'surface'].flatMap(fill => TEXT_COLORS.map(content => ({ content, fill }))),
  ...Object.values(TONE_COLORS),
  { content: 'onFill', fill: 'dangerFill' },
  { content: 'onInverse', fill: 'inverseSurface' },
  { content: 'textSecondary', fill: 'track' },
  { content: 'text', fill: 'raisedSurface' },
];

function parseChannels(color) {
  return [24, 16, 8, 0].map(shift => ((processColor(color) >>> shift) & 0xff) / 0xff);
}

/** WCAG 2 relative luminance of `color` composited over an opaque `backdrop`. */
function computeLuminance(color, backdrop = color) {
  const [alpha, ...channels] = parseChannels(color);
  const [, ...backdropChannels] = parseChannels(backdrop);
  const [red, green, blue] = channels
    .map((value, index) => value * alpha + backdropChannels[index] * (1 - alpha))
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(content, fill, backdrop) {
  const ratio = (computeLuminance(content) + 0.05) / (computeLuminance(fill, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', pageThemes.light],
  ['dark', pageThemes.dark],
  ['light hero', heroThemes.light],
  ['dark hero', heroThemes.dark],
])('%s theme', (_name, { colors }) => {
  it.each(COLOR_PAIRS)('has 4.5:1 contrast for $content on $fill', ({ content, fill }) => {
    const ratio = computeContrastRatio(colors[content], colors[fill], colors.background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(avatarColors)('has 4.5:1 contrast for a white initial on %s', fill => {
  expect(computeContrastRatio('#FFFFFF', fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { earnedMedalColors, medalMetals, unearnedMedalColors } from '../../../theme/medalColors';
import { useTheme } from '../../../theme/useTheme';
import { getProgressFraction } from '../challengeProgress';
import { CoverFace } from './CoverFace';
import { MetricFace } from './MetricFace';
import { Arc, Ticks } from './rings';

const METALS_BY_DIFFICULTY = { 1: 'bronze', 2: 'silver', 3: 'silver', 4: 'gold', 5: 'gold' };
const FACE_RADIUS = 39.5;

function selectEarnedPalette({ metric, difficulty }) {
  const { face, text, artByMetric } = earnedMedalColors;
  return { ...medalMetals[METALS_BY_DIFFICULTY[difficulty]], face, text, art: artByMetric[metric] };
}

/**
 * Grey, with its progress on the rim, until earned. An AdminChallenge has no progress, and is drawn
 * as earned. Its parts share a 100 by 100 box whose origin is the center.
 */
export function Medal({ challenge, size }) {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const clipId = useId();

  const isUnearned = challenge.progress?.completedAt === null;
  const palette = isUnearned
    ? unearnedMedalColors[isDark ? 'dark' : 'light']
    : selectEarnedPalette(challenge);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0.1} y1={0.1} x2={0.9} y2={0.9}>
            <Stop offset={0} stopColor={palette.highlight} />
            <Stop offset={1} stopColor={palette.shade} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Circle r={FACE_RADIUS} />
          </ClipPath>
        </Defs>
        <Ticks radius={48} width={4} count={64} dutyCycle={0.45} color={palette.shade} />
        <Circle r={47.5} fill={`url(#${gradientId})`} />
        <G clipPath={`url(#${clipId})`}>
          <Circle r={FACE_RADIUS} fill={palette.face} />
          {challenge.kind === 'route' ? (
            <CoverFace cover={challenge.cover} tintColor={isUnearned ? palette.shade : null} />
          ) : (
            <MetricFace challenge={challenge} palette={palette} />
          )}
        </G>
        <Circle r={FACE_RADIUS} fill="none" stroke={palette.shade} strokeWidth={0.8} />
        {isUnearned && challenge.progress.value > 0 && (
          <Arc
            radius={43.6}
            width={4.2}
            fraction={getProgressFraction(challenge)}
            color={colors.accent}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}

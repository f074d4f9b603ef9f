import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const MAX_SCORE = 100;
const STROKE_WIDTH = 4.5;
const VERDICT_COLORS = { stretch: 'warningLine', too_hard: 'mutedLine' };

export function ScoreRing({ score, verdict, size = 44 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const fontSize = Math.round(size * (score === MAX_SCORE ? 0.31 : 0.35));

  return (
    <View
      accessible
      role="img"
      aria-label={t('fitScore', { score })}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={colors.track} />
        {score > 0 && (
          <Circle
            {...ring}
            stroke={colors[VERDICT_COLORS[verdict] ?? 'accent']}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
          />
        )}
      </Svg>
      <Text variant="subheading" allowFontScaling={false} style={{ fontSize, lineHeight: center }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

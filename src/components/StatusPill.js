import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/dimensions';
import { TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function StatusPill({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  // The outer row keeps the pill at its content's width inside a column.
  return (
    <Row style={style}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} size={13} strokeWidth={2.5} color={content} />}
        <Text variant="caption" weight="bold" color={content} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

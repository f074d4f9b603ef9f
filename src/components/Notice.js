import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/dimensions';
import { TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextAction } from './TextAction';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export function Notice({ title, message, tone = 'accent', icon, action }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} size={19} color={content} />
      <Column gap="xs" align="flex-start" isFlexible>
        {Boolean(title) && (
          <Text variant="label" weight="bold" color={content}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && <TextAction color={content} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radii.card },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/dimensions';
import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { FactLine } from './FactLine';
import { HexagonBadge } from './HexagonBadge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `facts` form a subtitle that wraps between its parts. `trailing` lies outside the row's own touch
 * target, so it may hold controls.
 */
export function ListRow({
  title,
  subtitle,
  facts,
  value,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  isDestructive = false,
  isBusy = false,
  disabled = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive && !isBusy && !disabled,
  style,
  ...contentProps
}) {
  const { colors } = useTheme();
  const isCompactWidth = useIsCompactWidth();
  const hasValue = value !== undefined;
  const Content = onPress ? Touchable : View;

  return (
    <Row style={[styles.row, style]}>
      <Content
        aria-busy={isBusy}
        disabled={disabled || isBusy}
        onPress={onPress}
        style={styles.content}
        {...contentProps}
      >
        {icon && <HexagonBadge icon={icon} size={38} tone={isDestructive ? 'danger' : 'accent'} />}
        {leading}
        <Column gap="none" isFlexible>
          <Text weight="semiBold" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {hasValue && isCompactWidth && <Text variant="secondary">{value}</Text>}
          {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
          {facts && <FactLine variant="secondary" facts={facts} />}
        </Column>
        {hasValue && !isCompactWidth && (
          <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
        {badge}
        {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
        {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Content>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});

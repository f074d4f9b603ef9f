import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, isSelected = false, hasMenu = false, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <Touchable aria-selected={isSelected} style={styles.touchTarget} {...touchableProps}>
      <Row style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  touchTarget: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 38,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  label: { flexShrink: 1 },
}));

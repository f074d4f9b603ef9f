import Check from 'lucide-react-native/icons/check';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** A choice in a sheet, or an action when the sheet has no `selectedValue`. */
export function OptionRow({ option, selectedValue, onSelect, onClose }) {
  const styles = useStyles();

  const isChoice = selectedValue !== undefined;
  const isSelected = isChoice && option.value === selectedValue;

  function handlePress() {
    onClose?.();
    onSelect(option.value);
  }

  return (
    <ListRow
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? isSelected : undefined}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      isDestructive={option.isDestructive}
      hasChevron={false}
      trailing={isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selectedRow]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  selectedRow: { borderRadius: radii.thumbnail, backgroundColor: colors.accentSubtle },
}));

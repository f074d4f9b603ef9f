import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';

const SIZE = 26;

/** Decorative: the row that holds it has the checked state. */
export function SelectionMark({ isSelected }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={15} strokeWidth={3} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  mark: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));

import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/dimensions';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text button with a full-size touch target that takes the layout height of one line. */
export function TextAction({ label, color = 'accent', onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});

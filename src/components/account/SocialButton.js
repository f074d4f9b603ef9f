import { Platform, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { googleColors } from '../../theme/signInColors';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const SOCIAL_BUTTON_HEIGHT = 48;

/** A white pill with a label in the system font, which matches the button that iOS draws. */
export function SocialButton({ logo, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {logo}
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SOCIAL_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: googleColors.fill,
  },
  label: {
    flexShrink: 1,
    fontFamily: Platform.select({ android: 'sans-serif-medium', default: 'System' }),
    fontWeight: '500',
    fontSize: 14,
    color: googleColors.label,
  },
});

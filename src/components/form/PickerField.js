import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useFieldStyles } from './useFieldStyles';

/** A field that opens a sheet or a picker instead of the keyboard. */
export function PickerField({ label, valueText, placeholder, icon, hint, error, onPress, style }) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const displayedText = valueText || (placeholder ?? t('actions.select'));

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={label}
        aria-valuetext={displayedText}
        onPress={handlePress}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
      >
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {displayedText}
        </Text>
        {!icon && <Icon icon={ChevronDown} size={18} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});

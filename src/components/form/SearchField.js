import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, ...textFieldProps }) {
  const { t } = useTranslation();
  const label = placeholder ?? t('actions.search');

  const clearButton = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('actions.clear')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});

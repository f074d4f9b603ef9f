import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { countCharacters } from '../../i18n/countCharacters';
import { formatNumber } from '../../i18n/numbers';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field } from './Field';
import { useFieldStyles } from './useFieldStyles';

function CharacterCounter({ text, maxCharacters }) {
  const characterCount = countCharacters(text);

  return (
    <Text variant="caption" color={characterCount > maxCharacters ? 'danger' : undefined}>
      {formatNumber(characterCount)} / {formatNumber(maxCharacters)}
    </Text>
  );
}

/** `maxCharacters` shows a counter but does not truncate, so pasted text is never lost. */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  hint,
  error,
  maxCharacters,
  icon,
  suffix,
  trailing,
  multiline = false,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      counter={maxCharacters && <CharacterCounter text={value} maxCharacters={maxCharacters} />}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          multiline && styles.multilineBox,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="label" color="textSecondary">
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
  },
  multilineBox: { borderRadius: radii.card },
  multilineInput: { minHeight: 124, maxHeight: 220, textAlignVertical: 'top' },
}));

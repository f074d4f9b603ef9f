import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Field } from '../../components/form/Field';
import { useFieldStyles } from '../../components/form/useFieldStyles';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';

export const CODE_LENGTH = 6;

/** Accepts full-width digits, and a code that is pasted with the text around it. */
function extractCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A whole code that is pasted or autofilled replaces the digits typed before it. */
function computeNextCode(code, text) {
  const insertedCode = text.startsWith(code) ? extractCode(text.slice(code.length)) : '';
  return insertedCode.length === CODE_LENGTH ? insertedCode : extractCode(text);
}

/** One transparent input lies over the boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ code, error, onChange }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const fieldStyles = useFieldStyles();

  return (
    <Field error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.digitBox,
                Boolean(error) && fieldStyles.invalid,
                index === code.length && fieldStyles.focused,
              ]}
            >
              <Text variant="statisticSmall">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          aria-label={t('emailCode.label')}
          accessibilityHint={error}
          value={code}
          onChangeText={text => onChange(computeNextCode(code, text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  digitBox: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.thumbnail,
  },
  // With a tiny font, every tap falls after the text and leaves the cursor at its end.
  input: { position: 'absolute', inset: 0, fontSize: 1, color: colors.transparent },
}));

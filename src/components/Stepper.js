import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** `label` names the value for screen readers. */
export function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        variant="control"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="subheading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="control"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32, fontVariant: ['tabular-nums'] },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useErrorAnnouncement } from '../useErrorAnnouncement';

/** Lays out a control with its label and `counter` above, and its error or hint below. */
export function Field({ label, counter, hint, error, style, children }) {
  useErrorAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Row style={styles.inset}>
          <Text variant="label" isFlexible>
            {label}
          </Text>
          {counter}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row role="alert" aria-live="polite" align="flex-start" style={styles.inset}>
          <Icon icon={CircleAlert} size={18} color="danger" />
          <Text variant="secondary" color="danger" isFlexible>
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && !error && (
        <Text variant="secondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
});

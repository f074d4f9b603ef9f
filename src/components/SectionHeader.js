import { StyleSheet } from 'react-native';
import { spacing } from '../theme/dimensions';
import { Row } from './Row';
import { Text } from './Text';
import { TextAction } from './TextAction';

export function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <Text variant="overline" role="heading" isFlexible>
        {title}
      </Text>
      {action && <TextAction {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});

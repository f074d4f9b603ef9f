import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { spacing } from '../../../theme/dimensions';

/** The fixed top of a step whose content is a map or a list. */
export function StepHeader({ children }) {
  return <Column style={styles.header}>{children}</Column>;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

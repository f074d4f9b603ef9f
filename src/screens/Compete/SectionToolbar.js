import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { spacing } from '../../theme/dimensions';

/** A section's own controls, fixed above its list. */
export function SectionToolbar({ children }) {
  return <Column style={styles.toolbar}>{children}</Column>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

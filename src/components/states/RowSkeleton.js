import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { Column } from '../Column';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** `isSeparated` gives each row its own card. */
export function RowSkeleton({ count = 6, isSeparated = false }) {
  const rows = Array.from({ length: count }, (_, index) => (
    <Row key={index} gap="md" style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <Column gap="sm" isFlexible>
        <Skeleton width="60%" height={14} />
        <Skeleton width="35%" height={10} />
      </Column>
    </Row>
  ));

  return (
    <SkeletonGroup>
      {isSeparated ? (
        rows.map(row => <RowGroup key={row.key}>{row}</RowGroup>)
      ) : (
        <RowGroup>{rows}</RowGroup>
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

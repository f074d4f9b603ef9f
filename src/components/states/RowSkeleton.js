import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { Column } from '../Column';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function RowSkeleton({ count = 6 }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.pill} />
            <Column gap="sm" isFlexible>
              <Skeleton width="60%" height={14} />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import { StyleSheet } from 'react-native';
import { ACTIVITY_THUMBNAIL_SIZE } from '../../components/activities/ActivityCard';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { TextSkeleton } from '../../components/states/TextSkeleton';
import { radii, spacing } from '../../theme/dimensions';

const ROW_COUNT = 6;

export function ActivityListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={80} height={12} style={styles.month} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton
            width={ACTIVITY_THUMBNAIL_SIZE}
            height={ACTIVITY_THUMBNAIL_SIZE}
            radius={radii.thumbnail}
          />
          <TextSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});

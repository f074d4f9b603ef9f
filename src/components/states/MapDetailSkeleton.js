import { radii } from '../../theme/dimensions';
import { MapDetailScreen } from '../screen/MapDetailScreen';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SummarySkeleton } from './SummarySkeleton';

/** A whole MapDetailScreen while it loads. */
export function MapDetailSkeleton({ hasScore = false }) {
  return (
    <MapDetailScreen>
      <SkeletonGroup>
        <SummarySkeleton hasScore={hasScore} />
        <Skeleton height={200} radius={radii.card} />
        <Skeleton height={64} radius={radii.card} />
      </SkeletonGroup>
    </MapDetailScreen>
  );
}

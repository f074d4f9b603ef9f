import { radii } from '../../theme/dimensions';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SummarySkeleton } from './SummarySkeleton';

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={170} radius={radii.sheet} />
      <SummarySkeleton />
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={64} radius={radii.card} />
    </SkeletonGroup>
  );
}

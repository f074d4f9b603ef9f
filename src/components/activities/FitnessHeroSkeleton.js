import { radii } from '../../theme/dimensions';
import { Skeleton } from '../states/Skeleton';
import { SkeletonGroup } from '../states/SkeletonGroup';

export function FitnessHeroSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={224} radius={radii.hero} />
    </SkeletonGroup>
  );
}

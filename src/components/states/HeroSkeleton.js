import { radii, sizes } from '../../theme/dimensions';
import { HeroCard } from '../HeroCard';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SummarySkeleton } from './SummarySkeleton';

export function HeroSkeleton() {
  return (
    <SkeletonGroup>
      <HeroCard media={<Skeleton height={210} radius={0} />}>
        <SummarySkeleton />
        <Skeleton height={sizes.button} radius={radii.pill} />
      </HeroCard>
    </SkeletonGroup>
  );
}

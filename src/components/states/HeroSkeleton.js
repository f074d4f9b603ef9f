import { radii, sizes } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { HeroCard } from '../HeroCard';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { SummarySkeleton } from './SummarySkeleton';

export function HeroSkeleton() {
  const mapHeight = useIsCompactWidth() ? sizes.compactHeroMap : sizes.heroMap;

  return (
    <SkeletonGroup>
      <HeroCard media={<Skeleton height={mapHeight} radius={0} />}>
        <SummarySkeleton />
        <Skeleton height={sizes.button} radius={radii.pill} />
      </HeroCard>
    </SkeletonGroup>
  );
}

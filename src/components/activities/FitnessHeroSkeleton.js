import { HeroCard } from '../HeroCard';
import { Row } from '../Row';
import { Skeleton } from '../states/Skeleton';
import { SkeletonGroup } from '../states/SkeletonGroup';

export function FitnessHeroSkeleton() {
  return (
    <HeroCard>
      <SkeletonGroup>
        <Skeleton width={100} height={60} />
        <Row justify="space-between">
          <Skeleton width={72} height={52} />
          <Skeleton width={72} height={52} />
          <Skeleton width={72} height={52} />
        </Row>
        <Skeleton height={72} />
      </SkeletonGroup>
    </HeroCard>
  );
}

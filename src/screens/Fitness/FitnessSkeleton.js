import { FitnessHeroSkeleton } from '../../components/activities/FitnessHeroSkeleton';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';

function ChartCardSkeleton() {
  return (
    <Card>
      <Skeleton width={110} height={12} />
      <Skeleton width={140} height={30} />
      <Skeleton height={140} />
    </Card>
  );
}

export function FitnessSkeleton() {
  return (
    <>
      <FitnessHeroSkeleton />
      <SkeletonGroup>
        <ChartCardSkeleton />
        <ChartCardSkeleton />
      </SkeletonGroup>
    </>
  );
}

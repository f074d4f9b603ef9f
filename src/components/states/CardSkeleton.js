import { radii, sizes } from '../../theme/dimensions';
import { Card } from '../Card';
import { Row } from '../Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { TextSkeleton } from './TextSkeleton';

export function CardSkeleton({ count = 4 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.thumbnail} />
            <TextSkeleton />
          </Row>
          <Skeleton width="40%" height={24} radius={radii.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { radii, sizes } from '../../theme/dimensions';

const CARD_COUNT = 2;

export function ReportSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={radii.pill} />
            <Skeleton width="45%" height={16} />
          </Row>
          <Skeleton height={90} radius={radii.thumbnail} />
          <Skeleton width="50%" height={12} />
          <Skeleton height={sizes.touchTarget} radius={radii.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

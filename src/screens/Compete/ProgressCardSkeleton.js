import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { radii } from '../../theme/dimensions';

const CARD_COUNT = 3;

/** The layout that challenge cards and battle cards share. */
export function ProgressCardSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={46} height={46} radius={radii.pill} />
            <Column gap="sm" isFlexible>
              <Skeleton width="65%" height={16} />
              <Skeleton width="85%" height={12} />
            </Column>
            <Skeleton width={60} height={24} radius={radii.pill} />
          </Row>
          <Skeleton height={8} />
          <Row justify="space-between">
            <Skeleton width="35%" height={14} />
            <Skeleton width="25%" height={12} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

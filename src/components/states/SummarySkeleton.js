import { radii } from '../../theme/dimensions';
import { Row } from '../Row';
import { Skeleton } from './Skeleton';
import { TextSkeleton } from './TextSkeleton';

/** A title with its score ring, above three statistics. */
export function SummarySkeleton({ hasScore = true }) {
  return (
    <>
      <Row>
        <TextSkeleton />
        {hasScore && <Skeleton width={60} height={60} radius={radii.pill} />}
      </Row>
      <Row justify="space-between">
        <Skeleton width="26%" height={48} />
        <Skeleton width="26%" height={48} />
        <Skeleton width="26%" height={48} />
      </Row>
    </>
  );
}

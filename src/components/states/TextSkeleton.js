import { Column } from '../Column';
import { Skeleton } from './Skeleton';

/** A caption, a title and a line of detail, filling the free width of a Row. */
export function TextSkeleton() {
  return (
    <Column gap="sm" isFlexible>
      <Skeleton width="45%" height={10} />
      <Skeleton width="85%" height={16} />
      <Skeleton width="65%" height={12} />
    </Column>
  );
}

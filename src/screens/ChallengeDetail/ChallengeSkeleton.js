import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Skeleton } from '../../components/states/Skeleton';
import { radii } from '../../theme/dimensions';

export function ChallengeSkeleton({ title }) {
  const hero = (
    <>
      <Column align="center">
        <Skeleton width={92} height={92} radius={radii.pill} />
        <Skeleton width={150} height={24} />
        <Skeleton width={200} height={14} />
      </Column>
      <Row justify="space-between">
        <Skeleton width={150} height={43} />
        <Skeleton width={64} height={22} />
      </Row>
      <Skeleton height={8} />
      <Skeleton width={110} height={19} />
    </>
  );
  return (
    <HeroDetailScreen title={title} hero={hero}>
      <Skeleton height={232} radius={radii.card} />
      <RowSkeleton count={2} />
    </HeroDetailScreen>
  );
}

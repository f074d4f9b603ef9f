import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { Skeleton } from '../../components/states/Skeleton';

export function BattleSkeleton({ title }) {
  const hero = (
    <>
      <Column align="center">
        <Skeleton width={150} height={60} />
        <Skeleton width={210} height={14} />
      </Column>
      <Row justify="space-between">
        <Skeleton width={90} height={108} />
        <Skeleton width={90} height={108} />
      </Row>
      <Column align="center">
        <Skeleton width="100%" height={12} />
        <Skeleton width={140} height={18} />
      </Column>
    </>
  );
  return (
    <HeroDetailScreen title={title} hero={hero}>
      <CardSkeleton count={2} />
    </HeroDetailScreen>
  );
}

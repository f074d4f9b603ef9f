import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { Skeleton } from '../../components/states/Skeleton';
import { radii } from '../../theme/dimensions';

export function RiderSkeleton({ title }) {
  const hero = (
    <Column gap="xl">
      <Column align="center">
        <Skeleton width={84} height={84} radius={radii.pill} />
        <Skeleton width={150} height={30} />
        <Skeleton width={110} height={26} radius={radii.pill} />
      </Column>
      <Row justify="space-between">
        <Skeleton width={80} height={48} />
        <Skeleton width={80} height={48} />
        <Skeleton width={80} height={48} />
      </Row>
    </Column>
  );

  return (
    <HeroDetailScreen title={title} hero={hero}>
      <CardSkeleton count={2} />
    </HeroDetailScreen>
  );
}

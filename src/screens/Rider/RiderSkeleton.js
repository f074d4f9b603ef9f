import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { Skeleton } from '../../components/states/Skeleton';
import { radii } from '../../theme/dimensions';

export function RiderSkeleton() {
  const hero = (
    <Column gap="xl">
      <Row gap="lg">
        <Skeleton width={84} height={84} radius={radii.pill} />
        <Column gap="sm">
          <Skeleton width={130} height={26} />
          <Skeleton width={170} height={14} />
        </Column>
      </Row>
      <Row justify="space-between">
        <Skeleton width={80} height={48} />
        <Skeleton width={80} height={48} />
        <Skeleton width={80} height={48} />
      </Row>
    </Column>
  );

  return (
    <HeroDetailScreen hero={hero}>
      <CardSkeleton count={2} />
    </HeroDetailScreen>
  );
}

import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { radii } from '../../theme/dimensions';

export function BattleSkeleton({ title }) {
  const hero = (
    <>
      <Column align="center">
        <Skeleton width={150} height={60} />
        <Skeleton width={210} height={14} />
      </Column>
      <Row justify="space-between">
        {['flex-start', 'flex-end'].map(align => (
          <Column key={align} gap="sm" align={align}>
            <Skeleton width={46} height={46} radius={radii.pill} />
            <Skeleton width={56} height={12} />
            <Skeleton width={88} height={34} />
          </Column>
        ))}
      </Row>
      <Column align="center">
        <Skeleton width="100%" height={12} />
        <Skeleton width={140} height={18} />
      </Column>
    </>
  );
  return (
    <HeroDetailScreen title={title} hero={hero}>
      <SkeletonGroup>
        <Skeleton height={232} radius={radii.card} />
        <Skeleton height={116} radius={radii.card} />
      </SkeletonGroup>
    </HeroDetailScreen>
  );
}

import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { radii } from '../../theme/dimensions';
import { AVATAR_SIZE } from './IncomingMessage';

const BUBBLES = [
  { width: '62%', height: 64 },
  { width: '40%', height: 44 },
  { width: '55%', height: 44, isOwn: true },
  { width: '70%', height: 64 },
  { width: '35%', height: 44, isOwn: true },
];

export function ChatSkeleton() {
  return (
    <View style={styles.container}>
      <SkeletonGroup>
        {BUBBLES.map(({ width, height, isOwn }) => (
          <Row key={width} align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
            {!isOwn && <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />}
            <Skeleton width={width} height={height} radius={radii.card} />
          </Row>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});

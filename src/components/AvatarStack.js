import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Avatar } from './Avatar';
import { Row } from './Row';

const OUTLINE_WIDTH = 2;

export function AvatarStack({ riders, maxCount = 4, size = 30 }) {
  const styles = useStyles();

  return (
    <Row gap="none">
      {riders.slice(0, maxCount).map(({ id, userId = id, displayName }, index) => (
        <View key={userId} style={[styles.outline, index > 0 && { marginLeft: -size * 0.3 }]}>
          <Avatar name={displayName} userId={userId} size={size - 2 * OUTLINE_WIDTH} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, isHero }) => ({
  outline: {
    padding: OUTLINE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: isHero ? colors.heroSurface : colors.surface,
  },
}));

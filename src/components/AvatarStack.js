import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { selectAvatarColors } from '../theme/selectAvatarColors';
import { Avatar } from './Avatar';
import { Row } from './Row';

const OUTLINE_WIDTH = 2;

export function AvatarStack({ riders, maxCount, size = 30 }) {
  const styles = useStyles();

  const visibleRiders = riders.slice(0, maxCount);
  const userIds = visibleRiders.map(({ id, userId = id }) => userId);
  const fillColors = selectAvatarColors(userIds);

  return (
    <Row gap="none">
      {visibleRiders.map(({ displayName, photoId }, index) => (
        <View
          key={userIds[index]}
          style={[styles.outline, index > 0 && { marginLeft: -size * 0.24 }]}
        >
          <Avatar
            name={displayName}
            photoId={photoId}
            size={size - 2 * OUTLINE_WIDTH}
            style={{ backgroundColor: fillColors[index] }}
          />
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

import User from 'lucide-react-native/icons/user';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../data/usePhotoUri';
import { radii } from '../theme/dimensions';
import { selectAvatarColors } from '../theme/selectAvatarColors';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

function AvatarPhoto({ photoId }) {
  const uri = usePhotoUri(photoId);

  return (
    uri && (
      <Image accessibilityIgnoresInvertColors source={{ uri }} style={StyleSheet.absoluteFill} />
    )
  );
}

/**
 * A rider's photo, or else their initial, or an icon for a null `name`. Its background is derived
 * from `userId` unless `color` names a theme colour.
 */
export function Avatar({ name, userId, photoId, size = 40, color, style }) {
  const { colors } = useTheme();

  const [initial] = name?.toUpperCase() ?? '';
  const backgroundColor = color ? colors[color] : selectAvatarColors([userId ?? name ?? ''])[0];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {initial ? (
        <Text
          weight="bold"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.5} color="onFill" />
      )}
      {photoId && <AvatarPhoto photoId={photoId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});

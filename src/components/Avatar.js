import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/dimensions';
import { selectAvatarColors } from '../theme/selectAvatarColors';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

/** A rider's initial, on a colour derived from `userId` unless `color` names a theme colour. */
export function Avatar({ name, userId, size = 40, color, style }) {
  const { colors } = useTheme();

  const [initial] = name.toUpperCase();
  const backgroundColor = color ? colors[color] : selectAvatarColors([userId ?? name])[0];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <Text
        weight="bold"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

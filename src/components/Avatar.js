import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../theme/colors';
import { radii } from '../theme/dimensions';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

function selectColor(seed) {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** A rider's initial, on a colour derived from `userId` unless `color` names a theme colour. */
export function Avatar({ name, userId, size = 40, color }) {
  const { colors } = useTheme();

  const [initial] = name.toUpperCase();
  const backgroundColor = color ? colors[color] : selectColor(userId ?? name);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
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

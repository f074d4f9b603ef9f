import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/dimensions';
import { TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export function RoundIcon({ icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={16} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 7, borderRadius: radii.pill },
});

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RouteCover } from '../../components/covers/RouteCover';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

/** A cover in the place of a MapDetailScreen's map, darkened under the light status bar. */
export function HeaderCover({ cover }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.frame}>
      <RouteCover cover={cover} style={styles.cover} />
      <Svg width="100%" height={2 * insets.top} style={styles.scrim}>
        <Defs>
          <LinearGradient id="status-bar-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroSurface} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.heroSurface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  // The content's edge overlaps a map by this padding, and would hide a cover's foreground.
  frame: { flex: 1, paddingBottom: radii.sheet, backgroundColor: colors.background },
  cover: { flex: 1, borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero },
  scrim: { position: 'absolute' },
}));

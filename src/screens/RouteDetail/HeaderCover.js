import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RouteCover } from '../../components/covers/RouteCover';
import { useTheme } from '../../theme/useTheme';

/** A cover in the place of a MapDetailScreen's map, darkened under the light status bar. */
export function HeaderCover({ cover }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  scrim: { position: 'absolute' },
});

import Bike from 'lucide-react-native/icons/bike';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/dimensions';
import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { RouteCover } from './covers/RouteCover';
import { Icon } from './Icon';
import { RouteSvg } from './RouteSvg';

/** Shows `cover`, or else `polyline`, or else `icon`, as for a manual activity. */
export function RouteThumbnail({ cover, polyline, size: requestedSize, icon = Bike, isDashed }) {
  const styles = useStyles();
  const defaultSize = useIsCompactWidth() ? sizes.compactThumbnail : sizes.thumbnail;
  const size = requestedSize ?? defaultSize;
  const style = [styles.thumbnail, { width: size, height: size }];

  if (cover) {
    return <RouteCover cover={cover} style={style} />;
  }
  return (
    <View aria-hidden style={style}>
      {polyline ? (
        <RouteSvg
          polyline={polyline}
          width={size}
          height={size}
          padding={size * 0.14}
          color="onFill"
          strokeWidth={2}
          isDashed={isDashed}
        />
      ) : (
        <Icon icon={icon} size={size * 0.4} color="onFill" strokeWidth={1.6} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, isDark }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: isDark ? colors.control : colors.heroSurface,
  },
}));

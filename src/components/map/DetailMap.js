import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../data/useIsOffline';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/dimensions';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RouteMap } from './RouteMap';

// The side padding keeps the route clear of the header's buttons.
const MAP_PADDING = { left: 68, right: 68, bottom: radii.sheet + spacing.xl };

/** The `map` of a MapDetailScreen, which opens the route `routeId` at full size. */
export function DetailMap({ routeId, line, meetingPoint }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  return (
    <Touchable
      aria-label={t('detail.openMap')}
      disabled={isOffline}
      onPress={() => navigation.navigate('RouteFullMap', { routeId, meetingPoint })}
      style={styles.map}
    >
      <RouteMap
        polyline={line.polyline}
        straightRanges={line.straightRanges}
        distanceKm={line.distanceKm}
        meetingPoint={meetingPoint}
        padding={{ ...MAP_PADDING, top: insets.top + spacing.lg }}
        attributionInset={radii.sheet}
        style={styles.map}
      />
      {!isOffline && (
        <View style={styles.expandIcon}>
          <Icon icon={Maximize2} size={14} color="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1 },
  expandIcon: {
    position: 'absolute',
    right: spacing.xxl,
    bottom: radii.sheet + 2 * spacing.xl,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.heroSurface,
  },
}));

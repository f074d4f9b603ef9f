import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useSavedResponse } from '../../data/useSavedResponse';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/dimensions';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RouteMap } from './RouteMap';

// The side padding keeps the route and its markers clear of the header's buttons.
const HEADER_PADDING = { left: 80, right: 80, bottom: radii.sheet + spacing.xl };

/**
 * A map that opens the route `routeId` at full size: the `map` of a MapDetailScreen or, with
 * `isCard`, a card in its content.
 */
export function DetailMap({ routeId, line, meetingPoint, stops, isCard = false }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const savedRoute = useSavedResponse(api.endpoints.getRoute, { id: routeId });

  const canOpen = !line.isLineErased && (!isOffline || Boolean(savedRoute));
  const coveredHeight = isCard ? 0 : radii.sheet;

  return (
    <Touchable
      aria-label={t('detail.openMap')}
      disabled={!canOpen}
      onPress={() => navigation.navigate('RouteFullMap', { routeId, meetingPoint, stops })}
      style={isCard ? styles.card : styles.map}
    >
      <RouteMap
        polyline={line.polyline}
        straightRanges={line.straightRanges}
        distanceKm={line.isLineErased ? 0 : line.distanceKm}
        meetingPoint={meetingPoint}
        stops={stops}
        padding={isCard ? spacing.xxl : { ...HEADER_PADDING, top: insets.top + spacing.lg }}
        attributionInset={coveredHeight}
        style={styles.map}
      />
      {canOpen && (
        <View style={[styles.expandIcon, isCard ? styles.cardIcon : styles.headerIcon]}>
          <Icon icon={Maximize2} size={14} color="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  map: { flex: 1 },
  card: { height: sizes.heroMap, overflow: 'hidden', borderRadius: radii.card },
  expandIcon: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.heroSurface,
  },
  cardIcon: { top: spacing.md, right: spacing.md },
  headerIcon: { right: spacing.xxl, bottom: radii.sheet + 2 * spacing.xl },
}));

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { ListRow } from '../../components/ListRow';
import { decodeCoordinates, splitRouteLines } from '../../components/map/mapGeometry';
import { RouteMap } from '../../components/map/RouteMap';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { darkColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { HeroScope } from '../../theme/ThemeProvider';

const COVERED_COLOR = 'accent';
const MISSED_COLOR = 'opponent';

function buildCoverageLines({ polyline, missedRanges }) {
  return splitRouteLines(decodeCoordinates(polyline), missedRanges).map(line => ({
    ...line,
    color: darkColors[line.isDashed ? MISSED_COLOR : COVERED_COLOR],
  }));
}

function CoverageMap({ route }) {
  const { t } = useTranslation('challenges');
  const styles = useStyles();
  const lines = useMemo(() => buildCoverageLines(route), [route]);

  const legendEntries = [
    { name: t('detail.coveredPart'), color: COVERED_COLOR },
    { name: t('detail.missedPart'), color: MISSED_COLOR, isDashed: true },
  ];

  return (
    <>
      <RouteMap polyline={route.polyline} lines={lines} style={styles.map} />
      <View style={styles.legend}>
        <HeroScope>
          <ChartLegend entries={legendEntries} />
        </HeroScope>
      </View>
    </>
  );
}

export function RouteCoverageCard({ challenge: { route, routeId, routeName, progress } }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDistance, formatElevation } = useFormatters();

  const climb = route.elevationGainM !== null && formatElevation(route.elevationGainM);

  const openRoute = () => navigation.navigate('RouteDetail', { routeId });

  return (
    <Card style={styles.card}>
      {progress.value > 0 ? (
        <CoverageMap route={route} />
      ) : (
        <RouteMap polyline={route.polyline} style={styles.map} />
      )}
      <ListRow
        title={routeName}
        subtitle={joinFacts([formatDistance(route.distanceKm), climb])}
        onPress={route.isPublished ? openRoute : undefined}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 240 },
  legend: { padding: spacing.md, backgroundColor: colors.heroSurface },
}));

import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { HighlightRow } from '../../components/routes/HighlightRow';
import { OsmCredit } from '../../components/routes/RouteLineNotice';
import { RouteName } from '../../components/routes/RouteName';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../theme/dimensions';

/** The highlight at `highlightIndex` or, when that is -1, the route's name and profile. */
export function RouteMapPanel({ route, highlightIndex }) {
  if (highlightIndex >= 0) {
    return (
      <RowGroup>
        <HighlightRow highlight={route.guide.highlights[highlightIndex]} index={highlightIndex} />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <RouteName name={route.name} variant="cardTitle" role="heading" numberOfLines={1} />
      {route.elevationProfile && <ElevationProfile line={route} height={40} />}
      <OsmCredit route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});

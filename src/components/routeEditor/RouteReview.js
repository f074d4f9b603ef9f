import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { MAP_PANEL_OVERLAP, MapPanel, MIN_MAP_HEIGHT } from '../map/MapPanel';
import { RouteMap } from '../map/RouteMap';
import { Row } from '../Row';
import { ErrorNotice } from '../states/ErrorNotice';
import { Illustration } from '../states/Illustration';
import { Text } from '../Text';
import { TextAction } from '../TextAction';
import { RouteTotals, RouteTotalsSkeleton } from './RouteTotals';

const MAP_PADDING = { top: 24, bottom: MAP_PANEL_OVERLAP + 24 };

/**
 * A finished line on a map, above its totals. `line` is undefined while `query` loads or after it
 * fails. Other props are those of RouteTotals.
 */
export function RouteReview({ title, line, query, onReplace, children, ...totalsProps }) {
  const { t } = useTranslation('routeEditor');
  const { isDark } = useTheme();

  return (
    <>
      {line ? (
        <RouteMap
          isInteractive
          polyline={line.polyline}
          straightRanges={line.straightRanges}
          distanceKm={line.distanceKm}
          colorScheme={isDark ? 'dark' : 'light'}
          padding={MAP_PADDING}
          attributionInset={MAP_PANEL_OVERLAP}
          style={styles.map}
        />
      ) : (
        <View style={styles.placeholder}>
          <Illustration name={query.error ? 'error' : 'map'} size="small" />
        </View>
      )}
      <MapPanel>
        <Row>
          <Text variant="cardTitle" numberOfLines={1} isFlexible>
            {title}
          </Text>
          <TextAction label={t('change')} onPress={onReplace} />
        </Row>
        {line && <RouteTotals line={line} {...totalsProps} />}
        {!line && !query.error && <RouteTotalsSkeleton />}
        {!line && <ErrorNotice error={query.error} onRetry={query.refetch} />}
        {children}
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: MIN_MAP_HEIGHT },
  placeholder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});

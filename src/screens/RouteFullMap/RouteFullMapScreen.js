import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { RouteMap } from '../../components/map/RouteMap';
import { buildHighlightMarkers } from '../../components/routes/buildHighlightMarkers';
import { HighlightRow } from '../../components/routes/HighlightRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useBottomClearance } from '../../components/screen/useBottomClearance';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton } from '../../components/states/Skeleton';
import { useGetRouteQuery } from '../../data/api';
import { radii, spacing } from '../../theme/dimensions';

function InteractiveRouteMap({ route, meetingPoint }) {
  const bottomClearance = useBottomClearance();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const highlight = route.guide?.highlights[selectedIndex];

  return (
    <Column isFlexible style={[styles.content, { paddingBottom: bottomClearance }]}>
      <RouteMap
        polyline={route.polyline}
        straightRanges={route.straightRanges}
        meetingPoint={meetingPoint}
        markers={buildHighlightMarkers(route, selectedIndex)}
        isInteractive
        onMarkerPress={markerId => setSelectedIndex(Number(markerId))}
        style={styles.map}
      />
      {highlight && (
        <RowGroup>
          <HighlightRow highlight={highlight} index={selectedIndex} />
        </RowGroup>
      )}
    </Column>
  );
}

export function RouteFullMapScreen({ route: { params } }) {
  const query = useGetRouteQuery({ id: params.routeId });

  return (
    <StackScreen title={query.currentData?.name} isScrollable={false}>
      <QueryContent query={query} skeleton={<Skeleton style={styles.map} />}>
        {route => <InteractiveRouteMap route={route} meetingPoint={params.meetingPoint} />}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  map: { flex: 1, borderRadius: radii.hero },
});

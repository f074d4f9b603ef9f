import { Pressable, View } from 'react-native';

/** Exposes its props on a host view, so that tests can read them and fire their events. */
export function FakeMapView(props) {
  const { markers, points, selectedPointId, onMarkerPress, onMarkerDragEnd, onPointPress } = props;

  return (
    <View {...props} testID="map">
      {markers.map(marker => (
        <View
          key={marker.id}
          testID={`map-marker-${marker.id}`}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => onMarkerPress(marker.id)}
          onDragEnd={coordinate => onMarkerDragEnd(marker.id, coordinate)}
        />
      ))}
      {points.map(point => (
        <Pressable
          key={point.id}
          testID={`map-point-${point.id}`}
          aria-selected={point.id === selectedPointId}
          onPress={() => onPointPress(point.id)}
        />
      ))}
    </View>
  );
}

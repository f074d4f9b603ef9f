import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';

const LAYER_COMPONENTS = { circle: CircleLayer, line: LineLayer, symbol: SymbolLayer };

/** @rnmapbox/maps takes layout and paint properties as one object with camel-case keys. */
function createLayerStyle({ layout, paint }) {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_match, letter) => letter.toUpperCase()),
      value,
    ]),
  );
}

/** Draws one of the sources that createMapSources describes. */
export function MapboxSource({ source, ...shapeSourceProps }) {
  return (
    <ShapeSource
      {...shapeSourceProps}
      id={source.id}
      shape={source.data}
      cluster={source.cluster}
      clusterRadius={source.clusterRadius}
      clusterMaxZoomLevel={source.clusterMaxZoom}
    >
      {source.layers.map(layer => {
        const Layer = LAYER_COMPONENTS[layer.type];
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            filter={layer.filter}
            style={createLayerStyle(layer)}
          />
        );
      })}
    </ShapeSource>
  );
}

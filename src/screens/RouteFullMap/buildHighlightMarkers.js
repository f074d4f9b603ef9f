/** Map markers numbered as in a curated route's list of highlights. A marker's id is its index. */
export function buildHighlightMarkers({ guide }, selectedMarkerId) {
  return (guide?.highlights ?? []).map(({ lat, lon, name }, index) => ({
    id: String(index),
    kind: 'highlight',
    coordinate: { lat, lon },
    label: String(index + 1),
    accessibilityLabel: name,
    isSelected: String(index) === selectedMarkerId,
  }));
}

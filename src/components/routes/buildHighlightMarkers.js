/** Map markers numbered as in a curated route's list of highlights. A marker's id is its index. */
export function buildHighlightMarkers({ guide }, selectedIndex) {
  return (guide?.highlights ?? []).map(({ lat, lon, name }, index) => ({
    id: String(index),
    kind: 'numbered',
    coordinate: { lat, lon },
    label: String(index + 1),
    accessibilityLabel: name,
    isSelected: index === selectedIndex,
  }));
}

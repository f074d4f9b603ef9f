import { declutterMarkers } from './declutterMarkers';
import { computeScreenDistance } from './mapCamera';

// At this zoom, 0.001 degrees along the equator is one point on the screen.
const ZOOM = Math.log2(360_000 / 512);

function listKinds(offsets, { zoom = ZOOM, isDraggable = false, kinds = [] } = {}) {
  const markers = offsets.map((offset, index) => ({
    id: offset,
    kind: kinds[index] ?? 'numbered',
    coordinate: { lat: 0, lon: offset / 1000 },
    isDraggable,
  }));
  const measureDistance = (first, second) => computeScreenDistance(first, second, zoom);
  return declutterMarkers(markers, measureDistance).map(({ id, kind }) => `${kind} at ${id}`);
}

it('draws a dot for a marker whose number would overlap another', () => {
  expect(listKinds([0, 22, 100])).toEqual(['numbered at 0', 'dot at 22', 'numbered at 100']);
});

it('leaves out a marker that lies under another', () => {
  expect(listKinds([0, 10, 100])).toEqual(['numbered at 0', 'numbered at 100']);
});

it('keeps the number of the last marker', () => {
  expect(listKinds([0, 78, 100])).toEqual(['numbered at 0', 'dot at 78', 'numbered at 100']);
});

it('gives each draggable number a whole touch target', () => {
  expect(listKinds([0, 40, 100], { isDraggable: true })).toContain('dot at 40');
});

it('numbers a marker again when the map is zoomed in', () => {
  expect(listKinds([0, 10, 100], { zoom: ZOOM + 2 })).toContain('numbered at 10');
});

it('leaves out a distance marker that would cover the finish', () => {
  expect(listKinds([90, 100], { kinds: ['distance', 'finish'] })).toEqual(['finish at 100']);
});

it('keeps a distance marker under the cursor', () => {
  expect(listKinds([50, 51], { kinds: ['distance', 'cursor'] })).toContain('distance at 50');
});

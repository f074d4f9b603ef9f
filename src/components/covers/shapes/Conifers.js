import { Path } from 'react-native-svg';

// The outline of a tree of height 1, from its base.
const OUTLINE_POINTS = [
  [0, -1],
  [0.2, -0.5],
  [0.12, -0.5],
  [0.3, 0],
  [-0.3, 0],
  [-0.12, -0.5],
  [-0.2, -0.5],
];

function buildTreePath({ x, y, height }) {
  return `M${OUTLINE_POINTS.map(([dx, dy]) => [x + dx * height, y + dy * height]).join(' ')}z`;
}

/** `trees` holds each tree's `{x, y, height}`, where `x` and `y` are the center of its base. */
export function Conifers({ trees, color }) {
  return <Path d={trees.map(buildTreePath).join('')} fill={color} />;
}

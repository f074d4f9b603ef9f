import { Path } from 'react-native-svg';
import { ROUND_STROKE } from '../../svgPaths';

export function Stroke({ d, color, width, opacity }) {
  return <Path {...ROUND_STROKE} d={d} stroke={color} strokeWidth={width} opacity={opacity} />;
}

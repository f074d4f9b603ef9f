import { Circle, G } from 'react-native-svg';
import { Stroke } from './Stroke';

const WHEELS_PATH = 'M-15-6a6 6 0 0 0 12 0a6 6 0 0 0-12 0M3-6a6 6 0 0 0 12 0a6 6 0 0 0-12 0';
const FRAME_PATH = 'M-9-6h7l8-8 3 8M-9-6l4-8h11M-2-6l-3-10';

/** Faces right. `x` and `y` are the point on the road between the wheels. */
export function Cyclist({ x, y, angleDegrees = 0, scale = 0.8, color }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDegrees}) scale(${scale})`}>
      <Stroke d={WHEELS_PATH + FRAME_PATH} color={color} width={1.3} />
      <Stroke d="M-5-18l9-5" color={color} width={4.4} />
      <Stroke d="M-5-18l6 5-3 7M4-23l2 6 3 1" color={color} width={2.2} />
      <Circle cx={8} cy={-26} r={2.7} fill={color} />
    </G>
  );
}

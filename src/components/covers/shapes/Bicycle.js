import { G } from 'react-native-svg';
import { Stroke } from './Stroke';

const WHEELS_PATH =
  'M-47-19a18 18 0 0 0 36 0a18 18 0 0 0-36 0M11-19a18 18 0 0 0 36 0a18 18 0 0 0-36 0';
const SADDLE_AND_HANDLEBAR_PATH = 'M-21-52h12M19-50h10a5 5 0 0 1 0 10';
const FRAME_PATH = 'M-29-19l24 2 26-25M-29-19l16-25h33M-5-17l-10-34M29-19l-10-31';

/** A parked bicycle that faces right. `x` and `y` are the point on the ground between the wheels. */
export function Bicycle({ x, y, scale, color, frameColor }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Stroke d={WHEELS_PATH} color={color} width={3} />
      <Stroke d={FRAME_PATH} color={frameColor} width={3.6} />
      <Stroke d={SADDLE_AND_HANDLEBAR_PATH} color={color} width={3.6} />
    </G>
  );
}

import { Stroke } from './Stroke';

export function Ripples({ d, color }) {
  return <Stroke d={d} color={color} width={2.4} opacity={0.7} />;
}

import { Stroke } from './Stroke';

/** `x` and `y` are the left end of the base. */
export function Cloud({ x, y, width, opacity }) {
  const d = `M${x} ${y}h${width}M${x + width * 0.35} ${y - 7}h${width * 0.35}`;
  return <Stroke d={d} color="#FFFFFF" width={9} opacity={opacity} />;
}

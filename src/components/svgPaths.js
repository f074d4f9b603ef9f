/** Props of an unfilled SVG line with round ends and corners. */
export const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** @param {{x: number, y: number}[]} points */
export function createLinePath(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

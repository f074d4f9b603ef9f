import { Circle } from 'react-native-svg';

/** `dashFractions` are shares of the circumference, clockwise from the top. */
function DashedRing({ radius, width, color, dashFractions, ...circleProps }) {
  return (
    <Circle
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashFractions.map(fraction => fraction * 2 * Math.PI * radius)}
      transform="rotate(-90)"
      {...circleProps}
    />
  );
}

export function Arc({ fraction, ...ringProps }) {
  return <DashedRing dashFractions={[fraction, 1]} {...ringProps} />;
}

/** `count` evenly spaced ticks, which together cover `dutyCycle` of the circumference. */
export function Ticks({ count, dutyCycle, ...ringProps }) {
  return <DashedRing dashFractions={[dutyCycle / count, (1 - dutyCycle) / count]} {...ringProps} />;
}

import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills a cover with a vertical gradient through `colors`, which are evenly spaced. */
export function Sky({ colors }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={390} height={220} fill={`url(#${gradientId})`} />
    </>
  );
}

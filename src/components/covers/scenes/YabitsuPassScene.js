import { Path } from 'react-native-svg';
import { Conifers } from '../shapes/Conifers';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The bends of Yabitsu Pass in the Tanzawa forest, with Fuji behind. */
export function YabitsuPassScene() {
  return (
    <>
      <Sky colors={['#6CC3D5', '#DFF3DC', '#FFF6D6']} />
      <Path d="M10 110q40-20 58-52h14q18 32 62 52z" fill="#9CC2DA" />
      <Path d="M68 58h14l9 14-8-3-8 7-7-7-9 3z" fill="#FFFFFF" />
      <Path d="M0 220V104q70 6 130-14t110-44 150 34v140z" fill="#5BAE8E" />
      <Path d="M0 220v-70q90-6 160-40t110-36 120 44v102z" fill="#2F8A6C" />
      <Stroke
        d="M70 228q70-36 190-44q50-6 0-18t-60-18 60-18q40-8 8-16t-16-16 24-20"
        color="#FFF6D6"
        width={7}
      />
      <Path d="M0 220v-44q40 0 84 44zM390 220v-70q-50 20-90 70z" fill="#14513F" />
      <Conifers
        trees={[
          { x: 14, y: 190, height: 60 },
          { x: 38, y: 200, height: 52 },
          { x: 58, y: 212, height: 40 },
          { x: 372, y: 172, height: 64 },
          { x: 346, y: 190, height: 54 },
          { x: 324, y: 208, height: 42 },
        ]}
        color="#0D3B2F"
      />
      <Conifers
        trees={[
          { x: 150, y: 150, height: 22 },
          { x: 136, y: 156, height: 18 },
          { x: 318, y: 126, height: 22 },
          { x: 332, y: 134, height: 18 },
        ]}
        color="#1E6E55"
      />
      <Cyclist x={176} y={193} angleDegrees={-10} color="#0D3B2F" />
      <Cyclist x={208} y={188} angleDegrees={-8} color="#E0402A" />
    </>
  );
}

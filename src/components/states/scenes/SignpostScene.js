import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A signpost where a road forks. */
export function SignpostScene() {
  return (
    <>
      <Sky colors={['#F2A65A', '#FBDDA4', '#FFF4D8', '#FFF4D8']} />
      <Circle cx={84} cy={62} r={20} fill="#FFFBEA" />
      <Cloud x={284} y={52} width={60} opacity={0.55} />
      <Path d="M0 140v-30l60-22 70 30 110-4 62-40 44 30 44-12v48z" fill="#C9A07E" />
      <Path d="M0 220v-94q80-22 190 2t200-8v100z" fill="#93A857" />
      <Path d="M0 220v-58q195-36 390 0v58z" fill="#5B8748" />
      <Path
        d="M140 220q20-30-20-52T62 118h6q10 24 70 42 42 12 57 24 16-14 60-26 56-16 68-28h7q-8 20-60 38-40 16-20 52z"
        fill="#FFF1CF"
      />
      <Stroke d="M195 170V62" color="#3B2A2E" width={6} />
      <Path d="M178 68h58l12 11-12 11h-58z" fill="#D9482F" />
      <Path d="M212 96h-58l-12 11 12 11h58z" fill="#26507A" />
      <Stroke d="M190 79h38M162 107h38" color="#FFF4D8" width={3.5} />
      <Path d="M0 220v-36q56 0 96 36zM390 220v-38q-60 4-96 38z" fill="#24492F" />
      <Conifers
        trees={[
          { x: 24, y: 196, height: 58 },
          { x: 54, y: 206, height: 40 },
          { x: 366, y: 194, height: 60 },
          { x: 336, y: 208, height: 40 },
        ]}
        color="#24492F"
      />
      <Cyclist x={170} y={190} scale={1} color="#3B2A2E" />
    </>
  );
}

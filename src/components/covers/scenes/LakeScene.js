import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Conifers } from '../shapes/Conifers';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';

/** A road beside an unnamed mountain lake. */
export function LakeScene() {
  return (
    <>
      <Sky colors={['#7FB7C9', '#D5EBE0', '#FBF6DC', '#FBF6DC']} />
      <Circle cx={196} cy={80} r={18} fill="#FFFEF4" />
      <Cloud x={40} y={40} width={58} opacity={0.7} />
      <Path d="M0 132V92l70-34 60 38 30-6 36 22 44-26 24 6 56-36 70 42v34z" fill="#7FA6B5" />
      <Path d="M0 134v-34q80 0 170 34zM390 134V98q-90 4-170 36z" fill="#3F7F78" />
      <Path d="M0 132h390V220H0z" fill="#69B9BE" />
      <Path d="M0 132h170q-90 26-170 26zM390 132H220q80 26 170 28z" fill="#4C9C9E" />
      <Ripples d="M176 142h40M184 151h24M90 170h34M270 172h40" color="#FBF6DC" />
      <Path d="M0 220v-26q195 16 390 0v26z" fill="#143F3F" />
      <Conifers
        trees={[
          { x: 20, y: 200, height: 78 },
          { x: 52, y: 202, height: 52 },
          { x: 340, y: 202, height: 50 },
          { x: 370, y: 200, height: 74 },
        ]}
        color="#143F3F"
      />
      <Cyclist x={178} y={202} color="#143F3F" />
      <Cyclist x={212} y={202} color="#143F3F" />
    </>
  );
}

import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** A road above an unnamed shore. */
export function CoastScene() {
  return (
    <>
      <Sky colors={['#3BB2D9', '#B8ECEB', '#FFF6D8', '#FFF6D8']} />
      <Circle cx={214} cy={92} r={24} fill="#FFFDF0" />
      <Cloud x={286} y={54} width={62} opacity={0.8} />
      <Stroke d="M150 52q6-6 11 0 5-6 11 0M182 36q4-4 8 0 4-4 8 0" color="#FFFFFF" width={1.8} />
      <Path d="M0 124V78q50-8 90 16t80 30z" fill="#7CBFB0" />
      <Path d="M0 122h390V220H0z" fill="#1487B8" />
      <Ripples d="M190 131h48M200 140h28M300 146h50M326 172h40" color="#F2FDF6" />
      <Path d="M268 134v-26l15 26zM265 134v-18l-9 18zM254 137h31l-5 5h-22z" fill="#FFFFFF" />
      <Path d="M0 170v-66q40 0 66 26t70 34z" fill="#3A8F76" />
      <Stroke d="M0 172q80 2 142-6" color="#FFFFFF" width={3} opacity={0.8} />
      <Path d="M0 220v-34q130-10 250 2 50 6 84 32z" fill="#124A4E" />
      <Cyclist x={166} y={183} angleDegrees={1} color="#FFF6D8" />
      <Cyclist x={200} y={185} angleDegrees={3} color="#FFC247" />
    </>
  );
}

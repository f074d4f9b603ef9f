import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';

/** An unnamed island with a road along its shore. */
export function IslandScene() {
  return (
    <>
      <Sky colors={['#FF9E8A', '#FFD9B0', '#FFF4D9', '#FFF4D9']} />
      <Circle cx={272} cy={70} r={20} fill="#FFFCEE" />
      <Cloud x={40} y={56} width={64} opacity={0.6} />
      <Path d="M0 134q30-22 76 0zM310 134q40-28 80-10v10z" fill="#D5A5A6" />
      <Path d="M0 133h390V220H0z" fill="#22A3B0" />
      <Path d="M56 166a139 24 0 1 0 278 0a139 24 0 1 0-278 0" fill="#6FDACB" />
      <Path d="M82 162a113 17 0 1 0 226 0a113 17 0 1 0-226 0" fill="#FFF0C8" />
      <Path
        d="M98 158q26-14 46-52t46-22q14 8 24 24 22-14 40 8t38 42q-96 18-194 0z"
        fill="#2E8B5F"
      />
      <Path d="M180 81q20 4 34 27 22-14 40 8t38 42q-40 8-80 9 0-50-32-86z" fill="#1E6C52" />
      <Cyclist x={178} y={176} scale={0.7} color="#123B3A" />
      <Cyclist x={208} y={176} scale={0.7} color="#E0402A" />
      <Ripples d="M30 200h50M170 204h56M306 198h44M14 148h30" color="#FFFFFF" />
    </>
  );
}

import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';

/** Fuji and its reflection in Lake Yamanaka. */
export function LakeYamanakaScene() {
  return (
    <>
      <Sky colors={['#2F6FE0', '#8CC4FA', '#E6F4FF', '#E6F4FF']} />
      <Cloud x={40} y={74} width={70} opacity={0.85} />
      <Cloud x={294} y={96} width={62} opacity={0.8} />
      <Path d="M30 152Q140 118 182 46h34q42 72 156 106z" fill="#3D58B5" />
      <Path d="M206 46h10q42 72 156 106H236q-20-50-30-106z" fill="#2E449A" />
      <Path
        d="M182 46h34q11 19 27 36l-17-7-6 17-13-17-10 20-9-20-15 14 1-15-19 8q17-17 27-36z"
        fill="#FFFFFF"
      />
      <Path d="M0 156v-16q50-12 100 2t110 4 180-6v16z" fill="#1F5C6B" />
      <Path d="M0 155h390V220H0z" fill="#4C9AE8" />
      <Path d="M110 156h180q-50 18-74 46h-34q-24-28-72-46z" fill="#3D74CF" opacity={0.7} />
      <Ripples d="M183 191h34M189 198h20M51 169h38M297 173h46" color="#FFFFFF" />
      <Path d="M0 220v-26q120-4 230 14t160 4v8z" fill="#123A46" />
      <Cyclist x={52} y={194} angleDegrees={1} scale={0.85} color="#123A46" />
      <Cyclist x={86} y={195} angleDegrees={3} scale={0.85} color="#123A46" />
    </>
  );
}

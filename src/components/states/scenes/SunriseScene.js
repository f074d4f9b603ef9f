import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';

/** A rider catches up with a group in front of the rising sun. */
export function SunriseScene() {
  return (
    <>
      <Sky colors={['#2B3A9E', '#7A6FD0', '#F7A58B', '#FFD9A0', '#FFD9A0']} />
      <Circle cx={232} cy={138} r={74} fill="#FFE7B8" opacity={0.25} />
      <Circle cx={232} cy={138} r={54} fill="#FFF3D0" />
      <Cloud x={44} y={66} width={60} opacity={0.3} />
      <Cloud x={306} y={58} width={50} opacity={0.3} />
      <Path d="M0 220V124l44-28 38 24 26-12 76 58h110l52-44 22 12 22-12v98z" fill="#8768B8" />
      <Path d="M0 220v-72q50-18 110 4t280 2v66z" fill="#54489A" />
      <Path d="M0 220v-32q90-2 150-20t130-10 110 22v40z" fill="#1D1F55" />
      <Conifers
        trees={[
          { x: 22, y: 192, height: 52 },
          { x: 48, y: 190, height: 36 },
          { x: 352, y: 178, height: 38 },
          { x: 375, y: 182, height: 54 },
        ]}
        color="#1D1F55"
      />
      <Cyclist x={112} y={177} angleDegrees={-11} scale={1.05} color="#FFC247" />
      <Cyclist x={195} y={158} angleDegrees={-8} scale={1.05} color="#1D1F55" />
      <Cyclist x={232} y={155} angleDegrees={-1} scale={1.05} color="#1D1F55" />
      <Cyclist x={269} y={157} angleDegrees={5} scale={1.05} color="#1D1F55" />
    </>
  );
}

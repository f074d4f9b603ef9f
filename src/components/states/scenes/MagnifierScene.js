import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A magnifying glass over empty hills. */
export function MagnifierScene() {
  return (
    <>
      <Sky colors={['#7F9BD8', '#CFDCF2', '#F7F1E6']} />
      <Cloud x={30} y={58} width={58} opacity={0.7} />
      <Cloud x={304} y={46} width={54} opacity={0.7} />
      <Path d="M0 220v-92l62-38 70 44 130-6 62-36 66 42v86z" fill="#A9B8D8" />
      <Path d="M0 220v-58q90-28 195-4t195-8v70z" fill="#7189B8" />
      <Path d="M0 220v-28q195-24 390 2v26z" fill="#34467A" />
      <Conifers
        trees={[
          { x: 28, y: 194, height: 50 },
          { x: 54, y: 192, height: 34 },
          { x: 360, y: 196, height: 52 },
        ]}
        color="#34467A"
      />
      <Stroke d="M232 142l42 42" color="#1C2750" width={15} />
      <Circle cx={190} cy={100} r={62} fill="#1C2750" />
      <Circle cx={190} cy={100} r={53} fill="#FFF3D0" />
      <Circle cx={212} cy={80} r={11} fill="#FFC247" />
      <Path d="M139 114l33-34 30 32 14-10 24 16a53 53 0 0 1-101-4z" fill="#7CC08A" />
      <Path d="M147 131q44-16 86 0a53 53 0 0 1-86 0z" fill="#2F8562" />
      <Conifers
        trees={[
          { x: 184, y: 132, height: 30 },
          { x: 202, y: 132, height: 22 },
        ]}
        color="#1D5C4A"
      />
      <Stroke d="M152 84q7-18 24-24" color="#FFFFFF" width={4} />
    </>
  );
}

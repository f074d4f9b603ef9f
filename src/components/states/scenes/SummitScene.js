import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** Riders climb toward a flag above the clouds. */
export function SummitScene() {
  return (
    <>
      <Sky colors={['#1F5FD0', '#7DB8F5', '#E4F2FF']} />
      <Circle cx={262} cy={70} r={42} fill="#FFFFFF" opacity={0.2} />
      <Circle cx={262} cy={70} r={28} fill="#FFF3C4" />
      <Cloud x={40} y={58} width={62} opacity={0.7} />
      <Path d="M0 190v-48l46-36 44 40 30-16 60 60zM280 190l66-72 44 40v32z" fill="#7F9FDC" />
      <Path d="M0 220v-44q20-20 44-6 24-18 52 0h200q24-18 48-2 24-14 46 4v48z" fill="#F4F9FF" />
      <Path d="M10 220l214-112q16-8 30 2l118 110z" fill="#2D4496" />
      <Path d="M240 104q8 1 14 6l118 110H232l26-62z" fill="#1B2C6E" />
      <Stroke d="M239 105V46" color="#14204F" width={3.5} />
      <Path d="M241 46q12-5 22 1t22 1v26q-12 5-22-1t-22-1z" fill="#F0503A" />
      <Cyclist x={190} y={126} angleDegrees={-28} scale={1.1} color="#14204F" />
      <Cyclist x={140} y={152} angleDegrees={-28} scale={1.1} color="#14204F" />
      <Conifers
        trees={[
          { x: 150, y: 224, height: 30 },
          { x: 174, y: 226, height: 44 },
          { x: 198, y: 224, height: 28 },
        ]}
        color="#14204F"
      />
    </>
  );
}

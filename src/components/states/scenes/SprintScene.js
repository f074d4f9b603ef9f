import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** Two riders sprint for a chequered banner. */
export function SprintScene() {
  return (
    <>
      <Sky colors={['#E0453F', '#FA9A5B', '#FFDDA0', '#FFDDA0']} />
      <Circle cx={195} cy={150} r={62} fill="#FFF3D0" />
      <Cloud x={14} y={84} width={48} opacity={0.35} />
      <Cloud x={328} y={70} width={48} opacity={0.35} />
      <Path d="M0 220v-84l50-26 84 62h124l78-58 54 30v76z" fill="#CB5F58" />
      <Path d="M0 220v-56q60-10 130 12h130q70-22 130-12v56z" fill="#8A3550" />
      <Path d="M92 44h206v28H92z" fill="#FFF8EC" />
      <Path
        d="M92 51h206M106.7 65H298"
        stroke="#35152F"
        strokeWidth={14}
        strokeDasharray={[14.7, 14.7]}
      />
      <Stroke d="M90 40v152M300 40v152" color="#35152F" width={5} />
      <Path d="M0 188h390v32H0z" fill="#35152F" />
      <Stroke
        d="M20 205h36M98 205h36M176 205h36M254 205h36M332 205h36"
        color="#FFDDA0"
        width={2.5}
        opacity={0.6}
      />
      <Stroke d="M104 146h22M110 156h14" color="#FFF8EC" width={2.5} />
      <Cyclist x={163} y={187} scale={1.9} color="#2346E6" />
      <Cyclist x={230} y={187} scale={1.9} color="#35152F" />
    </>
  );
}

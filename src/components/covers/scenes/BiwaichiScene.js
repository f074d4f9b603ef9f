import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The torii of Shirahige Shrine in Lake Biwa. */
export function BiwaichiScene() {
  return (
    <>
      <Sky colors={['#8FA6EA', '#F6CFD6', '#FFEBCB', '#FFEBCB']} />
      <Circle cx={196} cy={116} r={20} fill="#FFFBEA" />
      <Cloud x={34} y={62} width={72} opacity={0.55} />
      <Cloud x={300} y={78} width={52} opacity={0.55} />
      <Path d="M0 140v-14q40-22 84-10t90 14 96-12 120 4v18z" fill="#A49BD6" />
      <Path d="M0 139h390V220H0z" fill="#7F9BDD" />
      <Ripples
        d="M175 147h42M182 155h28M178 164h36M31 171h58M304 187h52M74 201h32"
        color="#FFF3DA"
      />
      <Stroke d="M162 92l-4 88M230 92l4 88" color="#E0402A" width={8} />
      <Stroke d="M144 108h104M196 90v18" color="#E0402A" width={6} />
      <Stroke d="M138 88q58 8 116 0" color="#E0402A" width={7} />
      <Stroke d="M131 80q65 12 130 0" color="#2A2350" width={6} />
      <Stroke d="M158 174v8M234 174v8" color="#2A2350" width={9} />
      <Ripples d="M151 191h14M227 191h14M153 198h9M231 198h9M155 205h5M233 205h5" color="#E0402A" />
    </>
  );
}

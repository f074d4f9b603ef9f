import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A rider in front of a barrier and traffic cones. */
export function RoadworksScene() {
  return (
    <>
      <Sky colors={['#8CA3C4', '#D5DEE8', '#FFF1D8']} />
      <Cloud x={44} y={52} width={66} opacity={0.7} />
      <Cloud x={280} y={44} width={62} opacity={0.7} />
      <Path d="M0 220v-92l74-42 78 48 90-40 70 36 78-24v114z" fill="#A9B7C9" />
      <Path d="M0 220v-56q100-26 195-6t195-6v68z" fill="#7690A0" />
      <Stroke d="M176 108v84M264 108v84" color="#232E42" width={5} />
      <Circle cx={176} cy={102} r={7} fill="#FFC247" />
      <Circle cx={264} cy={102} r={7} fill="#FFC247" />
      <Path d="M158 120h124v28H158z" fill="#FFFBF0" />
      <Path
        d="M158 148l18-28h18l-18 28zM196 148l18-28h18l-18 28zM234 148l18-28h18l-18 28z"
        fill="#F0682E"
      />
      <Path d="M206 192l11-34h6l11 34zM292 192l11-34h6l11 34z" fill="#F0682E" />
      <Path d="M211 177l2.5-8h13l2.5 8zM297 177l2.5-8h13l2.5 8z" fill="#FFFBF0" />
      <Path d="M0 190h390v30H0z" fill="#232E42" />
      <Conifers
        trees={[
          { x: 24, y: 192, height: 56 },
          { x: 366, y: 192, height: 58 },
        ]}
        color="#232E42"
      />
      <Cyclist x={108} y={189} scale={1.7} color="#232E42" />
    </>
  );
}

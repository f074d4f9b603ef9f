import { Path } from 'react-native-svg';
import { Bicycle } from '../../covers/shapes/Bicycle';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A red postbox beside a field. */
export function PostboxScene() {
  return (
    <>
      <Sky colors={['#7CC0E8', '#D8EEF2', '#FFF6D8', '#FFF6D8']} />
      <Cloud x={36} y={52} width={60} opacity={0.85} />
      <Cloud x={306} y={84} width={50} opacity={0.85} />
      <Path d="M0 150v-30l70-34 80 44 110-14 60 10 70-16v40z" fill="#A3C4C4" />
      <Path d="M0 144h390v76H0z" fill="#F0D071" />
      <Path d="M0 220v-48q195-20 390 0v48z" fill="#B5B04E" />
      <Path d="M170 194V88h50v106z" fill="#E0402A" />
      <Path d="M206 88h14v106h-14zM164 182h62v14h-62z" fill="#B92D20" />
      <Path d="M164 90v-8q31-24 62 0v8z" fill="#B92D20" />
      <Stroke d="M183 108h24" color="#3A1A1E" width={5} />
      <Path d="M183 130h24v28h-24z" fill="#FFF6E4" />
      <Path d="M240 56l42-10 7 28-42 10z" fill="#FFFFFF" />
      <Stroke d="M241 57l24 11 16-21" color="#E0402A" width={2} />
      <Stroke d="M228 76l7-3M232 86l7-4" color="#FFFFFF" width={2.5} />
      <Path d="M0 194h390v26H0z" fill="#274538" />
      <Conifers
        trees={[
          { x: 334, y: 196, height: 44 },
          { x: 362, y: 196, height: 64 },
        ]}
        color="#274538"
      />
      <Bicycle x={106} y={194} scale={0.85} color="#274538" frameColor="#FFFFFF" />
    </>
  );
}

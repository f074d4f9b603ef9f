import { Circle, Path } from 'react-native-svg';
import { Bicycle } from '../../covers/shapes/Bicycle';
import { Conifers } from '../../covers/shapes/Conifers';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A cup on a podium, beneath pennants. */
export function PodiumScene() {
  return (
    <>
      <Sky colors={['#4A2C94', '#B65FAE', '#FFB892', '#FFB892']} />
      <Circle cx={195} cy={98} r={66} fill="#FFE9C0" opacity={0.18} />
      <Circle cx={195} cy={98} r={48} fill="#FFE9C0" opacity={0.22} />
      <Stroke d="M0 22q100 44 195 0 95 44 195 0" color="#FFE9C0" width={1.4} />
      <Path
        d="M24 32l18 5-13 16zM88 44h19l-9 18zM152 37l18-5-4 20zM252 41l19 3-12 16zM316 43l18-3-6 19z"
        fill="#FFC247"
      />
      <Path
        d="M56 40l19 3-12 17zM120 43l19-3-6 19zM220 32l18 5-13 16zM284 44h19l-9 18zM348 37l18-5-4 20z"
        fill="#FFF3E0"
      />
      <Path d="M0 220v-78l56-32 64 44h150l62-48 58 40v74z" fill="#8B4C9E" />
      <Path d="M0 220v-46q195-26 390 0v46z" fill="#4A2A78" />
      <Path d="M112 200v-40h56v40zM222 200v-30h56v30z" fill="#D9C8F0" />
      <Path d="M164 200v-60h62v60z" fill="#FFF8F0" />
      <Stroke d="M190 162l7-6v28" color="#4A2A78" width={4.5} />
      <Stroke d="M173 78h-13q0 24 20 26M217 78h13q0 24-20 26" color="#F2A52B" width={4.5} />
      <Path
        d="M171 68h48q2 38-19 46v14q12 2 13 12h-36q1-10 13-12v-14q-21-8-19-46z"
        fill="#FFC247"
      />
      <Stroke d="M181 78q0 16 6 23" color="#FFF3C4" width={3} />
      <Path d="M0 198h390v22H0z" fill="#261548" />
      <Conifers
        trees={[
          { x: 338, y: 200, height: 44 },
          { x: 366, y: 200, height: 62 },
        ]}
        color="#261548"
      />
      <Bicycle x={66} y={199} scale={0.66} color="#FFF3E0" frameColor="#FFC247" />
    </>
  );
}

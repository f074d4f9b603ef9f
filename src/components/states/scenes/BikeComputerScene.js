import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A bike computer on handlebars, showing a recorded route. */
export function BikeComputerScene() {
  return (
    <>
      <Sky colors={['#4C8DEB', '#BFE0FA', '#FFF6DC', '#FFF6DC']} />
      <Cloud x={34} y={44} width={58} opacity={0.85} />
      <Cloud x={296} y={38} width={56} opacity={0.85} />
      <Path d="M0 110V88l64-26 70 34 60-20 62 18 64-34 70 32v18z" fill="#96B7D8" />
      <Path d="M0 104h390v116H0z" fill="#9CCF7C" />
      <Path d="M0 220v-74q195-26 390 0v74z" fill="#5CA863" />
      <Path d="M188 104h14l128 116H60z" fill="#E9EDF2" />
      <Stroke d="M84 150q-8 34 26 34h170q34 0 26-34" color="#182238" width={13} />
      <Stroke d="M195 184v40" color="#182238" width={18} />
      <Stroke d="M84 152l3-18M306 152l-3-18" color="#182238" width={17} />
      <Path
        d="M168 52h54a14 14 0 0 1 14 14v92a14 14 0 0 1-14 14h-18v10h-18v-10h-18a14 14 0 0 1-14-14V66a14 14 0 0 1 14-14z"
        fill="#182238"
      />
      <Path
        d="M169 60h52a7 7 0 0 1 7 7v88a7 7 0 0 1-7 7h-52a7 7 0 0 1-7-7V67a7 7 0 0 1 7-7z"
        fill="#FFFFFF"
      />
      <Stroke d="M176 116q-4-18 12-18t10-12 16-12" color="#2346E6" width={4} />
      <Circle cx={176} cy={116} r={5} fill="#2346E6" />
      <Circle cx={214} cy={74} r={5} fill="#F0503A" />
      <Path d="M169 154v-8l12-8 9 5 14-14 17 16v9z" fill="#FFC247" />
    </>
  );
}

import { Circle, G, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The islets and glass-bottom boats of Kabira Bay. */
export function IshigakiWestLoopScene() {
  return (
    <>
      <Sky colors={['#1C8FE8', '#A9E4FA', '#E9FBFF', '#E9FBFF']} />
      <Path
        d="M196 100V86q-2-18 16-18 2-24 26-20 14-18 32 0 22-2 22 20 18 0 18 18v14z"
        fill="#FFFFFF"
        opacity={0.9}
      />
      <Cloud x={96} y={44} width={50} opacity={0.7} />
      <Path d="M150 100q70-6 120-24t120-2v26z" fill="#5DB39E" />
      <Path d="M0 98h390V220H0z" fill="#1AA9C4" />
      <Path d="M0 220v-92q100-12 200 0t190-4v96z" fill="#3ED6CF" />
      <Path d="M0 220v-52q120 16 220 4t170-14v62z" fill="#9CF0DC" />
      <Path d="M74 119h88l-4 6H79zM180 115h50l-4 6h-42zM248 123h80l-5 6h-70z" fill="#5E6A58" />
      <Path
        d="M70 120q2-16 18-16 8-16 26-11 16-8 26 7 22 0 26 20zM176 116q2-14 15-14 12-13 25-1 16 0 18 15zM244 124q4-16 20-15 12-16 30-7 16-4 22 8 14 2 16 14z"
        fill="#17794E"
      />
      <G transform="translate(186 152) scale(1)">
        <Path d="M-22 0h48l-8 8h-37z" fill="#FFFFFF" />
        <Stroke d="M-15 0v-9M-3 0v-9M9 0v-9" color="#FFFFFF" width={1.5} />
        <Stroke d="M-18-10h31" color="#1763B8" width={3.5} />
      </G>
      <G transform="translate(256 140) scale(0.6)">
        <Path d="M-22 0h48l-8 8h-37z" fill="#FFFFFF" />
        <Stroke d="M-15 0v-9M-3 0v-9M9 0v-9" color="#FFFFFF" width={1.5} />
        <Stroke d="M-18-10h31" color="#1763B8" width={3.5} />
      </G>
      <Path d="M0 220v-30q110 18 220 8t170-16v38z" fill="#FFF6DC" />
      <Stroke d="M26 220q2-80 26-138" color="#0D4A3A" width={6} />
      <Path
        d="M52 80Q24 56-6 76q32-6 58 4Q20 82 6 116q20-26 46-36-8 24 2 46 6-24-2-46 28 8 44 36 0-34-44-36 28-12 58-2-26-28-58 2 6-24 30-34-34 0-30 34Q46 52 18 46q24 14 34 34z"
        fill="#0D4A3A"
      />
      <Path d="M390 220v-62q-20-4-26 14-22 0-22 20-20 6-18 28z" fill="#0D4A3A" />
      <Stroke
        d="M366 184h.1M374 190h.1M371 199h.1M361 199h.1M358 190h.1"
        color="#F23D4F"
        width={10}
      />
      <Circle cx={366} cy={192} r={2.5} fill="#FFDD4A" />
    </>
  );
}

import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** Shiraito Falls in autumn, below Fuji. */
export function FujiichiScene() {
  return (
    <>
      <Sky colors={['#7CC4E8', '#E3F3F4', '#FFF4DC', '#FFF4DC']} />
      <Cloud x={30} y={44} width={62} opacity={0.85} />
      <Cloud x={296} y={54} width={58} opacity={0.85} />
      <Path d="M60 106Q148 78 182 22h26q34 56 122 84z" fill="#6A86C2" />
      <Path
        d="M182 22h26q10 16 24 30l-15-5-5 13-11-13-8 15-7-15-12 11 1-12-15 5q13-14 22-29z"
        fill="#FFFFFF"
      />
      <Path
        d="M0 130V88q16-16 34-4 18-14 36 2 20-10 34 6 18-10 34 4 20-10 38 2 20-10 38 0 18-12 38-2 16-14 34-4 16-16 34-6 18-16 36-2 18-12 34 4v42z"
        fill="#EBA23A"
      />
      <Path d="M0 190v-82q100 10 195 6t195-6v82z" fill="#24494A" />
      <Stroke
        d="M62 132V180M72 126V180M88 130V180M104 124V180M112 134V180M128 126V180M142 132V180M150 124V180M166 128V180M176 134V180M216 130V180M228 124V180M238 134V180M254 126V180M268 132V180M278 124V180M296 130V180M312 126V180M326 132V180"
        color="#DDF4F7"
        width={1.8}
      />
      <Stroke
        d="M96 126v54M135 126v54M159 124v56M246 126v54M287 126v54"
        color="#FFFFFF"
        width={4}
      />
      <Path d="M186 116h20l4 66h-28z" fill="#FFFFFF" />
      <Path
        d="M0 104q100 8 195 4t195-4v14q-16 12-32 2-16 12-32 2-18 10-34 0-16 10-32 0-14 8-28 0-12 6-24-4h-24q-12 10-26 4-14 8-28 0-16 10-32 0-16 10-34 0-16 10-32-2-16 10-32-2z"
        fill="#4C8A4B"
      />
      <Path d="M0 180h390V220H0z" fill="#2FA79B" />
      <Stroke d="M58 181h272" color="#FFFFFF" width={5} opacity={0.85} />
      <Ripples d="M168 193h54M110 199h34M246 200h38M180 207h30" color="#DDF4F7" />
      <Path
        d="M0 220v-92q22-6 28 14 22 0 20 22 22 4 18 24 22 6 22 32zM390 220v-92q-22-6-28 14-22 0-20 22-22 4-18 24-22 6-22 32z"
        fill="#B9382A"
      />
      <Path
        d="M0 220v-44q20-4 24 14 22 2 22 30zM390 220v-44q-20-4-24 14-22 2-22 30z"
        fill="#7C2226"
      />
    </>
  );
}

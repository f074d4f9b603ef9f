import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** A hobikisen trawler on Kasumigaura, below the twin peaks of Tsukuba. */
export function RingRingRoadScene() {
  return (
    <>
      <Sky colors={['#B79BE0', '#F3D9EC', '#FFF3E0', '#FFF3E0']} />
      <Cloud x={26} y={50} width={62} opacity={0.6} />
      <Cloud x={308} y={44} width={54} opacity={0.6} />
      <Path d="M30 140q100-20 150-80 8-8 16 0l12 8 16-14q8-6 14 2 44 60 152 76v8z" fill="#7A5BB5" />
      <Path d="M232 52q4 0 6 4 44 60 152 76v8H268q-26-40-36-88z" fill="#63479E" />
      <Path d="M0 146v-12q90-8 190 2t200-2v12z" fill="#4C7F86" />
      <Path d="M0 145h390V220H0z" fill="#6FB2CC" />
      <Path d="M112 104q52-26 112-8-14 30-4 62-48-12-92 4-22-26-16-58z" fill="#FFFFFF" />
      <Stroke
        d="M134 96q-8 32 10 61M156 92q-6 32 6 62M179 90q-6 32 2 63M202 92q-8 30-2 62"
        color="#D8D3EA"
        width={1.3}
      />
      <Stroke
        d="M112 104q52-26 112-8M128 162l22 12M220 158l-18 16M173 154v20M224 96l52 82"
        color="#3A3059"
        width={1.2}
      />
      <Path d="M128 172q46 6 96-1l-10 11h-76z" fill="#3A3059" />
      <Ripples d="M144 190h62M158 198h36M290 162h44M36 160h40" color="#FFFFFF" />
      <Path
        d="M-6 206a34 10 0 1 0 68 0a34 10 0 1 0-68 0M52 218a28 8 0 1 0 56 0a28 8 0 1 0-56 0M330 204a32 10 0 1 0 64 0a32 10 0 1 0-64 0M280 217a30 8 0 1 0 60 0a30 8 0 1 0-60 0"
        fill="#1F6152"
      />
      <Path
        d="M34 200q-16-2-16-18 8 1 11 6 0-9 5-14 5 5 5 14 3-5 11-6 0 16-16 18zM356 198q-16-2-16-18 8 1 11 6 0-9 5-14 5 5 5 14 3-5 11-6 0 16-16 18z"
        fill="#FF9DBE"
      />
    </>
  );
}

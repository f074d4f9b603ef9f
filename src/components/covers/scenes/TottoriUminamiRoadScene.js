import { G, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** A camel on the Tottori Sand Dunes, beside the Sea of Japan. */
export function TottoriUminamiRoadScene() {
  return (
    <>
      <Sky colors={['#2E9BD6', '#A8DCEB', '#FFF1CF', '#FFF1CF']} />
      <Cloud x={36} y={42} width={62} opacity={0.75} />
      <Cloud x={300} y={34} width={50} opacity={0.6} />
      <Path d="M0 92h390V220H0z" fill="#1B66B0" />
      <Ripples d="M14 104h40M70 114h26M340 102h36" color="#D5F0FA" />
      <Path d="M0 220v-82q80-6 150-42t120-16 120 46v94z" fill="#F8D58C" />
      <Path d="M244 75q60 2 146 51v50q-90-12-112-48t-34-53z" fill="#E3AA5C" />
      <Stroke
        d="M112 177h.1M124 179h.1M136 178h.1M148 179h.1M160 177h.1"
        color="#A8622F"
        width={2.4}
      />
      <Path d="M0 220v-58q90 16 190 10t200 8v40z" fill="#DB9848" />
      <G transform="translate(190 173)">
        <Path
          d="M-26 0l1-20q-5-10 1-18 4-14 12-12 5 1 7 8 3-10 9-9 6 2 9 14 8 4 10-6l2-11q2-4 7-3l9 4q1 4-3 4l-6 1q0 24-19 26L12 0H9L7-20 3 0H0l1-21q-8 1-14-2l-1 23h-3l-2-19-4 19z"
          fill="#5A2F22"
        />
        <Path d="M-12-43h14v16h-14z" fill="#D8402E" />
      </G>
      <Path d="M0 220v-22q110-12 220 6t170 0v16z" fill="#A8622F" />
      <Stroke
        d="M30 180q24 6 50 4M268 186q30 0 56 6M60 150q26-4 48-14"
        color="#FFE9B8"
        width={1.6}
        opacity={0.7}
      />
    </>
  );
}

import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** A suspension bridge over the Seto Inland Sea at sunset. */
export function ShimanamiKaidoScene() {
  return (
    <>
      <Sky colors={['#3B3F9E', '#E8788A', '#FFC978', '#FFC978']} />
      <Circle cx={200} cy={112} r={34} fill="#FFF0C4" />
      <Cloud x={44} y={66} width={62} opacity={0.3} />
      <Cloud x={294} y={52} width={52} opacity={0.22} />
      <Path d="M0 150V128q30-22 62-6t58 14 50 14zM230 150q40-26 78-22t82-16v38z" fill="#A9609A" />
      <Path d="M0 149h390V220H0z" fill="#4A45A0" />
      <Ripples d="M163 157h74M174 166h52M172 175h60M182 185h32M193 195h16" color="#FFD58C" />
      <Stroke d="M20 135H372" color="#1C1A4E" width={4} />
      <Stroke d="M130 76v84M270 76v84" color="#1C1A4E" width={5} />
      <Stroke
        d="M40 134Q100 122 130 78Q200 178 270 78Q300 122 360 134"
        color="#1C1A4E"
        width={1.8}
      />
      <Stroke
        d="M140 91.3V134M150 102.5V134M160 111.7V134M170 118.8V134M180 123.9V134M190 127V134M200 128V134M210 127V134M220 123.9V134M230 118.8V134M240 111.7V134M250 102.5V134M260 91.3V134"
        color="#1C1A4E"
        width={0.8}
      />
      <Path
        d="M0 220V122q30-6 52 20t54 34q26 10 44 44zM390 220V124q-26-2-44 20t-46 26q-8 6 10 10t20 40z"
        fill="#14133A"
      />
      <Cyclist x={182} y={133} scale={0.6} color="#1C1A4E" />
      <Cyclist x={204} y={133} scale={0.6} color="#1C1A4E" />
      <Cyclist x={226} y={133} scale={0.6} color="#1C1A4E" />
    </>
  );
}

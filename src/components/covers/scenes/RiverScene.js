import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** A bridge over an unnamed river. */
export function RiverScene() {
  return (
    <>
      <Sky colors={['#86B6F0', '#DCEBF7', '#FFF7DE', '#FFF7DE']} />
      <Cloud x={36} y={46} width={62} opacity={0.85} />
      <Cloud x={292} y={58} width={56} opacity={0.85} />
      <Path d="M0 116V92q60-30 130-4t130-4 130 6v26z" fill="#A2C2CC" />
      <Path d="M0 110h390V220H0z" fill="#A9D178" />
      <Path d="M0 220v-70q195-24 390 0v70z" fill="#6DB15C" />
      <Path
        d="M196 110c-30 10 20 16-14 32s-70 40-92 78h200c-10-36-76-52-66-76s-32-24-18-34z"
        fill="#4A9FDC"
      />
      <Ripples d="M166 196h50M140 208h30M220 210h34" color="#FFFFFF" />
      <Stroke d="M122 164q73-88 146 0" color="#F7F3E6" width={4} />
      <Stroke
        d="M146 141v23M170 125v39M195 120v44M220 125v39M244 141v23"
        color="#F7F3E6"
        width={1.4}
      />
      <Stroke d="M0 166h390M122 166v16M268 166v16" color="#25455A" width={5} />
      <Path d="M0 220v-34q56 0 96 34zM390 220v-34q-60 0-104 34z" fill="#2C6E45" />
      <Cyclist x={182} y={164} scale={0.7} color="#16303F" />
      <Cyclist x={209} y={164} scale={0.7} color="#E0402A" />
    </>
  );
}

import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Conifers } from '../shapes/Conifers';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** Hairpin bends on an unnamed mountain. */
export function ClimbScene() {
  return (
    <>
      <Sky colors={['#F08A6C', '#FBC9A0', '#FFEFD2', '#FFEFD2']} />
      <Circle cx={112} cy={66} r={20} fill="#FFF8E4" />
      <Cloud x={286} y={46} width={60} opacity={0.5} />
      <Path d="M0 220V112l54-36 50 36 60-10 130-6 40-26 56 44v106z" fill="#C58A96" />
      <Path d="M10 220L160 62l16 6 24-32 40 46 14-2 130 140z" fill="#77548A" />
      <Path d="M200 36l40 46 14-2 130 140h-92l-62-104z" fill="#5C4276" />
      <Stroke
        d="M96 226l160-36q22-7 0-12l-104-16q-16-4 0-9l76-16q14-4 0-8l-52-10q-10-3 0-7l36-12q8-3 0-6l-18-8 6-14"
        color="#FFEFD2"
        width={5}
      />
      <Path d="M0 220v-52q50 10 90 52zM390 220v-56q-56 14-96 56z" fill="#33264F" />
      <Conifers
        trees={[
          { x: 20, y: 192, height: 50 },
          { x: 48, y: 208, height: 40 },
          { x: 368, y: 190, height: 52 },
          { x: 340, y: 206, height: 38 },
        ]}
        color="#231A3B"
      />
      <Cyclist x={176} y={206} angleDegrees={-13} color="#FFC247" />
      <Cyclist x={208} y={199} angleDegrees={-13} color="#FFFFFF" />
    </>
  );
}

import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The giant onion of Uzu-no-Oka, above the Onaruto Bridge and its whirlpools. */
export function AwaichiScene() {
  return (
    <>
      <Sky colors={['#19A7C9', '#A6E6E6', '#F4FBE4', '#F4FBE4']} />
      <Cloud x={24} y={40} width={60} opacity={0.7} />
      <Cloud x={300} y={36} width={56} opacity={0.6} />
      <Path d="M0 124v-16q50-20 110-4t130 2 150-10v28z" fill="#86C3BE" />
      <Path d="M0 122h390V220H0z" fill="#1769AA" />
      <Stroke d="M0 116h390" color="#FFFFFF" width={4} />
      <Stroke d="M88 66v66M96 66v66M294 66v66M302 66v66" color="#FFFFFF" width={2.6} />
      <Stroke
        d="M0 112q60-8 92-45q103 92 206 0q32 37 92 45M88 72l8 12-8 12 8 12M96 72l-8 12 8 12-8 12M294 72l8 12-8 12 8 12M302 72l-8 12 8 12-8 12"
        color="#FFFFFF"
        width={1.3}
      />
      <Stroke
        d="M56 156c8-4 16 1 8 5s-26 1-22-6 36-9 42 1-26 17-50 11M330 154c7-3 13 1 7 4s-22 1-19-5 30-8 36 1-22 14-43 9"
        color="#CFF3F5"
        width={2.2}
      />
      <Path d="M0 220v-18q90-6 130-22t130 0 130 20v20z" fill="#3E9B4F" />
      <Path
        d="M186 66l-5-20 10 8 5-14 4 14 9-7-5 19c6 18 50 26 50 64 0 30-28 48-59 48s-59-18-59-48c0-38 44-46 50-64z"
        fill="#E99A2C"
      />
      <Path d="M204 66c6 18 50 26 50 64 0 30-28 48-59 48 46-18 42-70 9-112z" fill="#CF7519" />
      <Stroke
        d="M191 72c-40 40-44 80-10 102M195 72c-14 40-14 76-2 103M199 72c20 40 20 76 4 102"
        color="#B25E14"
        width={1.5}
      />
      <Stroke d="M150 122q3-12 13-20" color="#FFDC95" width={4} />
      <Path d="M0 220v-8q195-14 390 0v8z" fill="#175C3A" />
      <Cyclist x={106} y={207} angleDegrees={-2} color="#0E3D28" />
      <Cyclist x={284} y={207} angleDegrees={2} color="#0E3D28" />
    </>
  );
}

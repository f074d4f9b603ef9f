import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The snow corridor below the summit of Norikura. */
export function NorikuraEchoLineScene() {
  return (
    <>
      <Sky colors={['#0B3AA8', '#3F8BEA', '#BFE2FF', '#BFE2FF']} />
      <Cloud x={34} y={38} width={54} opacity={0.5} />
      <Path d="M20 130l80-52 26 8 36-34 14 6 26-30 34 36 20-6 44 36 70 36z" fill="#EEF6FF" />
      <Path d="M202 28l34 36 20-6 44 36 70 36H226l-16-40 4-24z" fill="#B9D2F2" />
      <Path
        d="M202 28l-12 26 10-6 4 18 6-16 12 2zM162 52l-18 30 16-10 6 10 2-20zM256 58l-6 24 10-6 16 12-8-20zM100 78l-18 22 20-8 10 6zM176 96l-22 16 34-4zM226 92l26 20-32-6z"
        fill="#35507F"
      />
      <Path d="M0 124h390V220H0z" fill="#DCEBFB" />
      <Path d="M84 220l106-90q10-6 30-6l-8 10 94 86z" fill="#27344F" />
      <Path d="M0 70q90 16 150 40l50 12-10 8-106 90H0z" fill="#FFFFFF" />
      <Path d="M0 84q100 18 186 42l4 4-106 90H0z" fill="#D3E6FB" />
      <Stroke d="M0 116l174 18M0 150l160-4M0 188l138-24" color="#B3CFF2" width={1.6} />
      <Path d="M390 62q-90 22-140 46l-32 14-6 12 94 86h84z" fill="#FFFFFF" />
      <Path d="M390 78q-90 22-172 48l-6 8 94 86h84z" fill="#8FB5E8" />
      <Stroke d="M390 112l-164 24M390 148l-150 2M390 186l-130-20" color="#7AA1DC" width={1.6} />
      <Stroke
        d="M202 136v4M200 148v7M199 164l-1 10M197 186l-1 12M195 210v10"
        color="#FFFFFF"
        width={2}
      />
      <Cyclist x={166} y={204} angleDegrees={-8} scale={0.95} color="#FFC247" />
      <Cyclist x={218} y={180} angleDegrees={-8} scale={0.75} color="#FF6B4A" />
    </>
  );
}

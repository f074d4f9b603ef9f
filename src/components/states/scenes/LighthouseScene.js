import { Path } from 'react-native-svg';
import { Ripples } from '../../covers/shapes/Ripples';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A lighthouse over a calm sea. */
export function LighthouseScene() {
  return (
    <>
      <Sky colors={['#1E3F86', '#5C8FD0', '#FFD9B8', '#FFD9B8']} />
      <Path d="M195 62L0 28v64zM195 62l195-34v64z" fill="#FFF3C4" opacity={0.3} />
      <Path d="M0 152v-12q50-22 110 12zM290 152q50-28 100-16v16z" fill="#7F8DBE" />
      <Path d="M0 150h390v70H0z" fill="#2F62AC" />
      <Ripples d="M30 170h44M54 190h30M306 168h46M322 192h36" color="#FFD9B8" />
      <Path d="M177 172l7-96h22l7 96z" fill="#FFFBF0" />
      <Path d="M182.5 96h25l1.5 20h-28zM179.5 136h31l1.5 20h-34z" fill="#E0503A" />
      <Path d="M185 52h20v22h-20z" fill="#FFD866" />
      <Path d="M180 53l15-15 15 15z" fill="#14234D" />
      <Stroke d="M179 75h32" color="#14234D" width={4} />
      <Path d="M84 220l36-30 26-4 16-18h68l20 20 26 6 30 26z" fill="#14234D" />
    </>
  );
}

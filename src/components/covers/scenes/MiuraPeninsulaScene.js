import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** Kannonzaki Lighthouse, above the shipping lane of the Uraga Channel. */
export function MiuraPeninsulaScene() {
  return (
    <>
      <Sky colors={['#4C7FD9', '#B5D3F2', '#FFE0C2', '#FFE0C2']} />
      <Cloud x={30} y={56} width={64} opacity={0.65} />
      <Cloud x={288} y={72} width={60} opacity={0.6} />
      <Stroke d="M258 44q6-6 11 0 5-6 11 0M290 30q4-4 8 0 4-4 8 0" color="#FFFFFF" width={1.8} />
      <Path d="M220 138q50-18 96-10t74-6v16z" fill="#9DAFD2" />
      <Path d="M0 137h390V220H0z" fill="#2458A6" />
      <Path d="M282 152h74l-7 9h-63z" fill="#16294F" />
      <Path d="M288 138h9v14h-9z" fill="#FFFFFF" />
      <Path d="M300 144h15v8h-15zM333 144h15v8h-15z" fill="#F0793A" />
      <Path d="M316 141h16v11h-16z" fill="#FFD166" />
      <Ripples d="M270 168h52M330 184h40M290 200h30" color="#CFE4FA" />
      <Path d="M0 220V126q30-18 60-6 30-14 60 0 50-6 96 2 26 2 32 26l14 22 6 50z" fill="#3C8562" />
      <Path d="M232 134q12 2 16 14l14 22 20 22-44 6-8-30z" fill="#B99B78" />
      <Path d="M184 62h22l5 62h-32zM150 106h32v18h-32z" fill="#FFFFFF" />
      <Path d="M200 62h6l5 62h-9z" fill="#CCD8EA" />
      <Path d="M186 40h18v16h-18z" fill="#FFD166" />
      <Path d="M183 41q12-18 24 0zM178 56h34l-4 8h-26zM147 103h35v4h-35z" fill="#FFFFFF" />
      <Stroke d="M195 32v-7M179 56v-6h32v6M192 41v15M198 41v15" color="#FFFFFF" width={1.3} />
      <Path d="M191 74h5v8h-5zM191 94h5v8h-5zM156 112h5v7h-5zM168 112h5v7h-5z" fill="#2458A6" />
      <Path d="M0 220v-66q22-16 42-2 22-14 40 4 24-8 34 16 10 6 10 48z" fill="#2A6A52" />
      <Path d="M0 220v-26q130-8 240 4t110 22z" fill="#123B3A" />
      <Cyclist x={160} y={193} angleDegrees={1} color="#FFF3DC" />
      <Cyclist x={194} y={195} angleDegrees={3} color="#FFD166" />
    </>
  );
}

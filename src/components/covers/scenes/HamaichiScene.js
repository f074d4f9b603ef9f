import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The Kanzanji Ropeway and Ferris wheel on Lake Hamana, with Mikkabi mandarins. */
export function HamaichiScene() {
  return (
    <>
      <Sky colors={['#F59E5B', '#FFD79A', '#FFF3D0', '#FFF3D0']} />
      <Cloud x={24} y={46} width={60} opacity={0.55} />
      <Path d="M0 156v-24q60-20 130-6t140 4v26z" fill="#D9B587" />
      <Path d="M196 156q50-10 76-62t62-46 56 30v78z" fill="#4F8F62" />
      <Path d="M310 50v-14h10v-8h8v8h10v14z" fill="#FFF8E8" />
      <Stroke
        d="M95 116a27 27 0 0 0 54 0a27 27 0 0 0-54 0M149 116L95 116M145.4 129.5L98.6 102.5M135.5 139.4L108.5 92.6M122 143L122 89M108.5 139.4L135.5 92.6M98.6 129.5L145.4 102.5"
        color="#FFFFFF"
        width={1.4}
      />
      <Stroke d="M110 152l12-36 12 36" color="#FFFFFF" width={2.6} />
      <Stroke
        d="M149 116h.1M145.4 129.5h.1M135.5 139.4h.1M122 143h.1M108.5 139.4h.1M98.6 129.5h.1M95 116h.1M98.6 102.5h.1M108.5 92.6h.1M122 89h.1M135.5 92.6h.1M145.4 102.5h.1"
        color="#D9482B"
        width={6}
      />
      <Path d="M0 158v-14q80-4 176 12z" fill="#35725A" />
      <Path d="M0 155h390V220H0z" fill="#2B93A6" />
      <Ripples d="M170 168h52M40 172h40M232 180h30" color="#FFF3D0" />
      <Stroke d="M0 104Q170 72 312 38" color="#263B45" width={1.5} />
      <Stroke d="M191 66l18-4M200 64v18" color="#263B45" width={3} />
      <Path d="M182 80h36q7 0 7 8v18q0 8-7 8h-36q-7 0-7-8V88q0-8 7-8z" fill="#D9482B" />
      <Path d="M180 86h11v13h-11zM194.5 86h11v13h-11zM209 86h11v13h-11z" fill="#FFF8E8" />
      <Path d="M0 220v-20q140-4 240 8t150-4v16z" fill="#17473F" />
      <Cyclist x={132} y={201} angleDegrees={2} color="#17473F" />
      <Cyclist x={166} y={203} angleDegrees={3} color="#17473F" />
      <Path d="M390 220v-76q-22-6-30 12-22-4-26 16-22 2-20 22-16 8-12 26z" fill="#17473F" />
      <Stroke
        d="M374 166h.1M348 182h.1M376 196h.1M328 204h.1M354 210h.1"
        color="#FF9A1F"
        width={13}
      />
    </>
  );
}

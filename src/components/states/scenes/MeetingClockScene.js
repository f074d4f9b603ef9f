import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A rider waits beneath the clock of a town square. */
export function MeetingClockScene() {
  return (
    <>
      <Sky colors={['#5F86DE', '#C3C4F0', '#FFE0C8', '#FFE0C8']} />
      <Cloud x={40} y={50} width={56} opacity={0.55} />
      <Cloud x={290} y={62} width={60} opacity={0.55} />
      <Path
        d="M0 200v-84h36v-18h34v40h30v-22h34v44h120v-36h32v-22h36v34h30v-20h38v84z"
        fill="#B0A2D2"
      />
      <Path
        d="M0 200v-48l28-18 28 18v8l24-16 24 16v40zM286 200v-42l24-16 24 16v-8l28-18 28 18v50z"
        fill="#6F69AE"
      />
      <Path
        d="M22 158h12v12H22zM74 166h12v12H74zM304 164h12v12h-12zM356 156h12v12h-12z"
        fill="#FFE3A0"
      />
      <Stroke d="M195 104v88" color="#232655" width={6} />
      <Circle cx={195} cy={78} r={34} fill="#232655" />
      <Circle cx={195} cy={78} r={28} fill="#FFFBF0" />
      <Stroke d="M195 55v2M218 78h-2M195 101v-2M172 78h2" color="#6F69AE" width={2.5} />
      <Stroke d="M195 62v16l-7 11" color="#232655" width={3.5} />
      <Path d="M0 192h390v28H0z" fill="#232655" />
      <Stroke d="M222 176h48M222 166h48M228 166v26M264 166v26" color="#232655" width={3.5} />
      <Cyclist x={146} y={191} scale={1.6} color="#D9402E" />
    </>
  );
}

import { Circle, Path } from 'react-native-svg';
import { Bicycle } from '../../covers/shapes/Bicycle';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Ripples } from '../../covers/shapes/Ripples';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A telescope above a town on a bay. */
export function LookoutScene() {
  return (
    <>
      <Sky colors={['#4FB4D8', '#BDE8EE', '#FFF6DC', '#FFF6DC']} />
      <Cloud x={40} y={44} width={56} opacity={0.8} />
      <Cloud x={262} y={38} width={64} opacity={0.8} />
      <Path d="M90 130l84-42 44 20 56-40 62 40 54-18v40z" fill="#8FBFC8" />
      <Path d="M0 126h390v94H0z" fill="#3FA5C9" />
      <Ripples d="M22 142h36M196 140h26M214 160h30" color="#FFFFFF" />
      <Path d="M390 122q-110 0-140 22 50 10 20 30t-50 46h170z" fill="#8CC981" />
      <Path
        d="M286 150v-12h18v12zM312 156v-14h22v14zM342 148v-12h18v12zM296 180v-14h22v14zM330 186v-16h26v16z"
        fill="#FFFBEF"
      />
      <Path
        d="M283 139l12-9 12 9zM309 143l14-10 14 10zM339 137l12-9 12 9zM293 167l14-10 14 10zM326 171l17-12 17 12z"
        fill="#E2654A"
      />
      <Path d="M0 220v-48q100-8 204 0 36 6 70 48z" fill="#17494F" />
      <Conifers
        trees={[
          { x: 22, y: 176, height: 76 },
          { x: 52, y: 174, height: 52 },
        ]}
        color="#17494F"
      />
      <Stroke d="M178 126l-14 46M178 126l14 46M178 126v46" color="#12333D" width={3} />
      <Path d="M158 116l46 1-3 19-44-12z" fill="#E2654A" />
      <Stroke d="M205 116l-3 21M151 119l7 1" color="#12333D" width={4.5} />
      <Circle cx={140} cy={115} r={6.5} fill="#12333D" />
      <Stroke d="M137 128l-3 18" color="#12333D" width={11} />
      <Stroke d="M132 148l-3 22M137 148l4 22M139 128l12 7 10-9" color="#12333D" width={4.5} />
      <Bicycle x={92} y={169} scale={0.62} color="#12333D" frameColor="#FFC247" />
    </>
  );
}
